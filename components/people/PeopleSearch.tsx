import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/List';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { usePeopleSearch } from '@/lib/people/queries';
import { PersonRow } from './PersonRow';

export function PeopleSearch({ searchText }: { searchText: string }): ReactNode {
  return (
    <PagedList
      query={usePeopleSearch(searchText)}
      skeleton={<RowSkeletons />}
      renderItem={({ item }) => <PersonRow person={item} />}
      emptyState={
        searchText ? (
          <EmptyState
            icon="search"
            title="No runners found"
            message="Check the spelling, or try part of the name."
          />
        ) : (
          <EmptyState
            icon="person-add-outline"
            title="Find your friends"
            message="Search for a runner by name."
          />
        )
      }
    />
  );
}
