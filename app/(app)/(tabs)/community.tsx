import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ClubStrip } from '@/components/clubs/ClubStrip';
import { InboxButton } from '@/components/notifications/InboxButton';
import { PostList } from '@/components/posts/PostList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useRefreshOnReturn } from '@/lib/api/use-refresh-on-return';
import { useJoinedClubs } from '@/lib/clubs/queries';
import { useFeed } from '@/lib/posts/queries';

export default function CommunityScreen(): ReactNode {
  const feedQuery = useFeed();
  const clubs = useJoinedClubs().data;
  // The empty state has its own links to search, so a strip without clubs would repeat them.
  const isStripHidden = feedQuery.data?.length === 0 && !clubs?.length;
  useRefreshOnReturn(() => feedQuery.isStale && feedQuery.refetch({ cancelRefetch: false }));

  const actions = (
    <>
      <InboxButton />
      <IconButton
        icon="camera-outline"
        accessibilityLabel="Camera"
        onPress={() => router.navigate('/camera')}
      />
      <IconButton
        icon="add"
        variant="primary"
        accessibilityLabel="New post"
        onPress={() => router.navigate('/posts/new')}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title="Community" actions={actions} />}>
      <PostList
        query={feedQuery}
        header={isStripHidden ? null : <ClubStrip />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No posts yet"
            message="Follow runners and join clubs to see their runs and photos here."
          >
            <Button
              label="Find runners"
              icon="search"
              onPress={() => router.navigate('/discover')}
            />
            <Button
              label="Find a club"
              icon="people-outline"
              variant="outlined"
              onPress={() => router.navigate('/discover?list=clubs')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
