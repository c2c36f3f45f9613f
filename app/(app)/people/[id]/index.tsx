import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonProfile } from '@/components/people/PersonProfile';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { hasErrorCode } from '@/lib/api/errors';
import { usePublicProfile } from '@/lib/people/queries';

export default function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profileQuery = usePublicProfile(id);
  return profileQuery.data && !hasErrorCode(profileQuery.error, 'not_found') ? (
    <PersonProfile profile={profileQuery.data} />
  ) : (
    <FallbackScreen
      title="Profile"
      query={profileQuery}
      skeleton={<BlockSkeletons heights={[84, 70, 54, 320]} />}
    />
  );
}
