import { deburr } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { gutters } from '@/constants/layout';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { List } from './List';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Option {
  value: string;
  title: string;
  subtitle: string;
}

interface OptionSheetProps {
  title: string;
  searchLabel: string;
  options: Option[];
  selectedValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** With a row's own padding, this aligns its text with the sheet's title. */
const LIST_GUTTER = 10;

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().trim();
}

/** A searchable choice among many options, with the selected one first. */
export function OptionSheet({
  title,
  searchLabel,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const isSelected = (option: Option): boolean => option.value === selectedValue;
  const matchingOptions = options
    .filter((option) =>
      normalizeText(`${option.title} ${option.subtitle}`).includes(normalizeText(searchText)),
    )
    .sort((left, right) => Number(isSelected(right)) - Number(isSelected(left)));

  function selectOption(option: Option): void {
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View style={{ paddingHorizontal: gutters.form }}>
        <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      </View>
      <List
        data={matchingOptions}
        gutter={LIST_GUTTER}
        keyExtractor={(option) => option.value}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matches"
            message="Check the spelling, or try another word."
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            subtitle={item.subtitle}
            trailing={
              isSelected(item) ? <Icon name="checkmark-circle" size={24} color="accent" /> : null
            }
            onPress={() => selectOption(item)}
          />
        )}
      />
    </Sheet>
  );
}
