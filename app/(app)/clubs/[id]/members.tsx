import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useClub, useClubMembers } from '@/lib/clubs/queries';

export default function ClubMembersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const club = useClub(id).data;
  return (
    <Screen header={<StackHeader title="Members" subtitle={club?.name} />}>
      <PagedList
        query={useClubMembers(id)}
        skeleton={<RowSkeletons />}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            subtitle={item.id === club?.ownerId ? 'Club owner' : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No members to show"
            message="Go back to join the club yourself."
          />
        }
      />
    </Screen>
  );
}
