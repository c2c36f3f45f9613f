import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostList } from '@/components/posts/PostList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { gaps, gutters, MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { useClubMembers, type Club } from '@/lib/clubs/queries';
import { formatCount } from '@/lib/format/counts';
import { usePostsOf } from '@/lib/posts/queries';
import { ClubOwnerMenu } from './ClubOwnerMenu';
import { MembershipButton } from './MembershipButton';

const PREVIEW_MEMBER_COUNT = 4;

function MembersLink({ club }: { club: Club }): ReactNode {
  const members = useClubMembers(club.id).data?.slice(0, PREVIEW_MEMBER_COUNT) ?? [];
  return (
    <Touchable
      onPress={() => router.navigate(`/clubs/${club.id}/members`)}
      style={styles.membersLink}
    >
      {members.map(({ id, displayName, avatarUrl }) => (
        <View key={id} style={styles.member}>
          <Avatar name={displayName} url={avatarUrl} size={30} />
        </View>
      ))}
      <Text variant="bodyStrong" style={members.length > 0 && styles.memberCount}>
        {formatCount(club.memberCount, 'member')}
      </Text>
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Touchable>
  );
}

export function ClubHome({ club }: { club: Club }): ReactNode {
  const isOwner = useUser().id === club.ownerId;
  const header = (
    <Column gap={12} style={styles.header}>
      <HeroCard gap={12}>
        <Row gap={14}>
          <Avatar name={club.name} shape="square" size={64} />
          <Text role="heading" variant="sheetTitle">
            {club.name}
          </Text>
        </Row>
        {club.description ? <Text variant="row">{club.description}</Text> : null}
        <MembersLink club={club} />
      </HeroCard>
      <Row gap={gaps.row}>
        {!isOwner && <MembershipButton club={club} style={{ flex: 1 }} />}
        {club.isMember && (
          <Button
            label="Post in club"
            icon="add"
            onPress={() => router.navigate(`/posts/new?clubId=${club.id}`)}
            style={{ flex: 2 }}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <Screen
      header={<StackHeader title="Club" actions={isOwner && <ClubOwnerMenu club={club} />} />}
    >
      <PostList
        query={usePostsOf('clubs', club.id)}
        header={header}
        listedOn="club"
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No posts yet"
            message={
              club.isMember
                ? 'Share a run, or plan the next one together.'
                : 'Join the club to write the first one.'
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: gutters.list, paddingTop: 0 },
  membersLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -6,
  },
  member: {
    marginRight: -7,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: fixedColors.darkestGreen,
  },
  memberCount: { marginLeft: 13 },
});
