import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { ClubSearch } from '@/components/clubs/ClubSearch';
import { PeopleSearch } from '@/components/people/PeopleSearch';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { gaps, gutters } from '@/constants/layout';

const SEARCH_DEBOUNCE_MS = 250;

const SEGMENTS: Segment<'runners' | 'clubs'>[] = [
  { value: 'runners', label: 'Runners', icon: 'person' },
  { value: 'clubs', label: 'Clubs', icon: 'people' },
];

export default function DiscoverScreen(): ReactNode {
  const { list } = useLocalSearchParams<{ list?: string }>();
  const listName = list === 'clubs' ? 'clubs' : 'runners';
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Screen header={<StackHeader title="Find runners and clubs" />}>
      <Column gap={gaps.row} style={styles.controls}>
        <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
        <SegmentedControl
          accessibilityLabel="Search for"
          segments={SEGMENTS}
          value={listName}
          onChange={(value) => router.setParams({ list: value })}
        />
      </Column>
      {listName === 'clubs' ? (
        <ClubSearch searchText={debouncedText} />
      ) : (
        <PeopleSearch searchText={debouncedText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: gutters.list, paddingVertical: 8 },
});
