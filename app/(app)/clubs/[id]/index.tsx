import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClubHome } from '@/components/clubs/ClubHome';
import { PostSkeleton } from '@/components/posts/PostList';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { hasErrorCode } from '@/lib/api/errors';
import { useClub } from '@/lib/clubs/queries';

export default function ClubScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const clubQuery = useClub(id);
  return clubQuery.data && !hasErrorCode(clubQuery.error, 'not_found') ? (
    <ClubHome club={clubQuery.data} />
  ) : (
    <FallbackScreen
      title="Club"
      query={clubQuery}
      skeleton={
        <>
          <BlockSkeletons heights={[200, 54]} />
          <PostSkeleton />
        </>
      }
    />
  );
}
