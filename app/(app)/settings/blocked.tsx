import type { ReactNode } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { UnblockButton } from '@/components/people/RelationshipButtons';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useBlockedPeople } from '@/lib/people/queries';

export default function BlockedPeopleScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Blocked people" />}>
      <PagedList
        query={useBlockedPeople()}
        skeleton={<RowSkeletons />}
        renderItem={({ item }) => (
          <PersonRow person={item} action={<UnblockButton person={item} />} />
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nobody is blocked"
            message="You can block someone from their profile, a post or a comment."
          />
        }
      />
    </Screen>
  );
}
