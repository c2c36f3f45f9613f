import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PostList, PostSkeleton } from '@/components/posts/PostList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons, Skeleton } from '@/components/ui/Skeleton';
import { gutters, radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { getCalendarDate } from '@/lib/format/calendar-dates';
import type { PublicProfile } from '@/lib/people/queries';
import { usePostsOf } from '@/lib/posts/queries';
import { formatLocalDate } from '@/lib/runs/calendar';
import { BlockSheet } from './BlockSheet';
import { PROFILE_AVATAR_SIZE, ProfileHeader } from './ProfileHeader';
import { FollowButton, UnblockButton } from './RelationshipButtons';

export function PersonProfileSkeleton(): ReactNode {
  return (
    <Column gap={16}>
      <Row gap={14}>
        <Skeleton width={PROFILE_AVATAR_SIZE} aspectRatio={1} borderRadius={radii.pill} />
        <Column flex={1} gap={10}>
          <Skeleton width="70%" height={20} />
          <Skeleton width="45%" height={12} />
        </Column>
      </Row>
      <BlockSkeletons heights={[70, 54]} />
      <PostSkeleton />
    </Column>
  );
}

export function PersonProfile({ profile }: { profile: PublicProfile }): ReactNode {
  const isOwn = useUser().id === profile.id;
  const postsQuery = usePostsOf('people', profile.id);
  const [isBlocking, setIsBlocking] = useState(false);
  const closeSheet = (): void => setIsBlocking(false);
  const canFollow = !isOwn && !profile.isBlocked;
  const joinedDate = getCalendarDate(new Date(profile.createdAt));

  const header = (
    <Column gap={12} style={styles.header}>
      <ProfileHeader
        person={profile}
        profile={profile}
        subtitle={`Joined ${formatLocalDate(joinedDate, 'MMMM yyyy')}`}
      />
      {isOwn && (
        <Button label="New post" icon="add" onPress={() => router.navigate('/posts/new')} />
      )}
      {canFollow && <FollowButton person={profile} size="large" />}
      {profile.isBlocked && <UnblockButton person={profile} size="large" />}
    </Column>
  );
  const emptyState = profile.isBlocked ? (
    <EmptyState
      icon="ban-outline"
      color="secondaryText"
      title="Blocked"
      message="You don't see each other's posts or comments."
    />
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title="No posts yet"
      message={
        isOwn
          ? 'The runs and photos you share appear here.'
          : 'The runs and photos they share appear here.'
      }
    />
  );
  const blockButton = canFollow && (
    <IconButton
      icon="ban-outline"
      accessibilityLabel={`Block ${profile.displayName}`}
      onPress={() => setIsBlocking(true)}
    />
  );

  return (
    <Screen header={<StackHeader title="Profile" actions={blockButton} />}>
      <PostList query={postsQuery} header={header} listedOn="author" emptyState={emptyState} />
      {isBlocking && <BlockSheet person={profile} onBlocked={closeSheet} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: gutters.list, paddingTop: 0 } });
