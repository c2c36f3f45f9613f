import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { gutters } from '@/constants/layout';
import { useFollowList, usePublicProfile, type FollowListName } from '@/lib/people/queries';

const SEGMENTS: Segment<FollowListName>[] = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
];

const EMPTY_TITLES = { followers: 'No followers yet', following: 'Not following anyone yet' };

export default function FollowsScreen(): ReactNode {
  const { id, list } = useLocalSearchParams<{ id: string; list?: string }>();
  const listName = list === 'following' ? 'following' : 'followers';
  const profile = usePublicProfile(id).data;
  return (
    <Screen header={<StackHeader title={profile?.displayName ?? 'Runners'} />}>
      <View style={styles.controls}>
        <SegmentedControl
          accessibilityLabel="List"
          segments={SEGMENTS}
          value={listName}
          onChange={(value) => router.setParams({ list: value })}
        />
      </View>
      <PagedList
        query={useFollowList(id, listName)}
        skeleton={<RowSkeletons />}
        renderItem={({ item }) => <PersonRow person={item} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={EMPTY_TITLES[listName]}
            message="Runners see the posts of the people they follow in their feed."
          >
            <Button
              label="Find runners"
              variant="outlined"
              onPress={() => router.navigate('/discover')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: gutters.list, paddingVertical: 8 },
});
