import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RemovalRequestForm } from '@/components/photos/RemovalRequestForm';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { usePhoto } from '@/lib/photos/gallery-queries';

export default function NewRemovalRequestScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const photoQuery = usePhoto(photoId);
  return photoQuery.data ? (
    <RemovalRequestForm photo={photoQuery.data} />
  ) : (
    <FallbackScreen
      title="Remove this photo?"
      query={photoQuery}
      skeleton={<BlockSkeletons heights={[200, 66, 128]} />}
    />
  );
}
