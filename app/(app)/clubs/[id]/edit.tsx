import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClubEditor } from '@/components/clubs/ClubEditor';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useClub } from '@/lib/clubs/queries';

export default function EditClubScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const clubQuery = useClub(id);
  return clubQuery.data ? (
    <ClubEditor club={clubQuery.data} />
  ) : (
    <FallbackScreen
      title="Edit club"
      query={clubQuery}
      skeleton={<BlockSkeletons heights={[84, 76, 128]} />}
    />
  );
}
