import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

interface EventChooserProps {
  options: Option[];
  selectedOption: Option;
  onSelect: (eventId: string) => void;
}

export function EventChooser({ options, selectedOption, onSelect }: EventChooserProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Section title="Sell in" variant="overline">
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title={selectedOption.title}
          subtitle={selectedOption.subtitle}
          onPress={options.length > 1 ? () => setIsChoosing(true) : undefined}
        />
      </RowGroup>
      {isChoosing && (
        <OptionSheet
          title="Which event?"
          searchLabel="Search events"
          options={options}
          selectedValue={selectedOption.value}
          onSelect={onSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
