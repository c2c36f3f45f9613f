import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { CartButton } from '@/components/cart/CartButton';
import { EventCard, EventCardSkeletons } from '@/components/events/EventCard';
import { EventFilterChips } from '@/components/events/EventFilterChips';
import { InboxButton } from '@/components/notifications/InboxButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { gutters } from '@/constants/layout';
import { useEventSearch } from '@/lib/events/queries';
import { buildSearchParams, NO_EVENT_FILTERS, type EventFilters } from '@/lib/events/search-params';
import { getCalendarDate } from '@/lib/format/calendar-dates';

const SEARCH_DEBOUNCE_MS = 250;

function HeaderActions(): ReactNode {
  return (
    <>
      <IconButton
        icon="bag-check-outline"
        accessibilityLabel="Purchases"
        onPress={() => router.navigate('/purchases')}
      />
      <CartButton />
      <InboxButton />
    </>
  );
}

export default function PhotosScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const [filters, setFilters] = useState(NO_EVENT_FILTERS);
  const searchParams = buildSearchParams(debouncedText, filters, getCalendarDate());
  const query = useEventSearch(searchParams);

  function resetSearch(nextFilters: Partial<EventFilters>): void {
    setSearchText('');
    setFilters({ ...NO_EVENT_FILTERS, ...nextFilters });
  }

  const emptyState =
    debouncedText === '' && isEqual(filters, NO_EVENT_FILTERS) ? (
      <EmptyState
        icon="images-outline"
        title="No races yet"
        message="Races appear here as soon as their photographers publish them."
      >
        <Button
          label="See upcoming races"
          variant="outlined"
          onPress={() => resetSearch({ isUpcoming: true })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search"
        title="No races found"
        message="Try fewer words, or another city or date."
      >
        <Button label="Show all races" variant="outlined" onPress={() => resetSearch({})} />
      </EmptyState>
    );

  return (
    <Screen
      header={<TabHeader title="Photos" subtitle="Find your race" actions={<HeaderActions />} />}
    >
      <View style={{ paddingHorizontal: gutters.list, paddingBottom: 6 }}>
        <SearchField label="Search by race or city" value={searchText} onChange={setSearchText} />
      </View>
      <EventFilterChips filters={filters} onChange={setFilters} />
      <PagedList
        // A new search starts at the top of the list.
        key={JSON.stringify(searchParams)}
        query={query}
        skeleton={<EventCardSkeletons />}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <EventCard event={item} onPress={() => router.navigate(`/events/${item.id}`)} />
        )}
      />
    </Screen>
  );
}
