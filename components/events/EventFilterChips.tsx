import { useState, type ReactNode } from 'react';
import { CalendarSheet } from '@/components/ui/CalendarSheet';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { useEventCities } from '@/lib/events/queries';
import type { EventFilters } from '@/lib/events/search-params';
import { formatCalendarDate } from '@/lib/format/calendar-dates';

/** Pressing a selected chip clears its filter. */
export function EventFilterChips({
  filters,
  onChange,
}: {
  filters: EventFilters;
  onChange: (filters: EventFilters) => void;
}): ReactNode {
  const cities = useEventCities().data ?? [];
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const changeFilters = (changes: Partial<EventFilters>): void =>
    onChange({ ...filters, ...changes });

  return (
    <>
      <ChipBar>
        {filters.date ? (
          <Chip
            icon="close"
            label={formatCalendarDate(filters.date, 'medium')}
            isSelected
            onPress={() => changeFilters({ date: null })}
          />
        ) : (
          <Chip
            icon="calendar-outline"
            label="Date"
            isSelected={false}
            onPress={() => setIsChoosingDate(true)}
          />
        )}
        <Chip
          label="Upcoming"
          isSelected={filters.isUpcoming}
          onPress={() => changeFilters({ isUpcoming: !filters.isUpcoming, date: null })}
        />
        {cities.map((city) => (
          <Chip
            key={city}
            label={city}
            isSelected={city === filters.city}
            onPress={() => changeFilters({ city: city === filters.city ? null : city })}
          />
        ))}
      </ChipBar>
      {isChoosingDate && (
        <CalendarSheet
          title="Race date"
          selectedDate={filters.date}
          onSelect={(date) => changeFilters({ date, isUpcoming: false })}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}
