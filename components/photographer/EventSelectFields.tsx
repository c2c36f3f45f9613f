import { rawTimeZones } from '@vvo/tzdb';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { CalendarSheet } from '@/components/ui/CalendarSheet';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import type { Schemas } from '@/lib/api/types';
import type { EventFormControl } from '@/lib/events/event-form';
import { formatCalendarDate } from '@/lib/format/calendar-dates';

interface FieldProps {
  control: EventFormControl;
}

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}

const TIME_ZONE_OPTIONS: Option[] = rawTimeZones
  .map(({ name, countryName, mainCities }) => ({
    value: name,
    title: formatTimeZone(name),
    subtitle: `${countryName} · ${mainCities.join(', ')}`,
  }))
  .sort((left, right) => (left.title < right.title ? -1 : 1));

export function DateField({ control }: FieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'date' }).field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Date"
        icon="calendar-outline"
        valueText={formatCalendarDate(value, 'full')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title="Race date"
          selectedDate={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TimeZoneField({ control }: FieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'timeZone' }).field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Time zone"
        icon="globe-outline"
        valueText={formatTimeZone(value)}
        hint="Set your camera's clock to this zone."
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Time zone"
          searchLabel="City or country"
          options={TIME_ZONE_OPTIONS}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CurrencyField({
  control,
  currencies,
  isLocked,
}: FieldProps & { currencies: Schemas['Currency'][]; isLocked: boolean }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'currency' });
  const [isOpen, setIsOpen] = useState(false);
  // The form focuses its first invalid field, which can be out of view.
  useImperativeHandle(ref, () => ({ focus: () => setIsOpen(true) }));
  const options = currencies.map(({ code, name }) => ({
    value: code,
    title: name,
    subtitle: code,
  }));
  return (
    <>
      <SelectField
        label="Currency"
        icon="cash-outline"
        valueText={options.find((option) => option.value === value)?.title ?? 'Choose'}
        hint={isLocked ? 'Locked, because this event has sales.' : 'It locks at the first sale.'}
        error={fieldState.error?.message}
        isLocked={isLocked}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Currency"
          searchLabel="Search currencies"
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
