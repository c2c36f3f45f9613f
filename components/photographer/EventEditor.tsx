import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Headers';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { Schemas } from '@/lib/api/types';
import {
  eventFormSchema,
  getEventValues,
  getNewEventValues,
  type EventFormControl,
} from '@/lib/events/event-form';
import type { RaceEvent } from '@/lib/events/queries';
import { useSaveEvent } from '@/lib/events/use-save-event';
import { showSuccessBanner } from '@/lib/feedback/banners';
import { CloseEventButton } from './CloseEventButton';
import { CoverField } from './CoverField';
import { CurrencyField, DateField, TimeZoneField } from './EventSelectFields';

const STATUS_SEGMENTS: Segment<RaceEvent['status']>[] = [
  { value: 'draft', label: 'Draft', icon: 'eye-off-outline' },
  { value: 'open', label: 'Open', icon: 'eye-outline' },
];

function StatusField({ control }: { control: EventFormControl }): ReactNode {
  const { value, onChange } = useController({ control, name: 'status' }).field;
  const hint =
    value === 'draft'
      ? "Runners can't see a draft, and it takes no photos."
      : 'Runners can find it, and you can add photos.';
  return (
    <Field label="Status" hint={hint}>
      <SegmentedControl
        accessibilityLabel="Status"
        segments={STATUS_SEGMENTS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

/** The screen that edits `event`, or creates one. */
export function EventEditor({
  event,
  currencies,
}: {
  event?: RaceEvent;
  currencies: Schemas['Currency'][];
}): ReactNode {
  const saveEvent = useSaveEvent(event?.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: event
      ? getEventValues(event)
      : getNewEventValues(currencies.map(({ code }) => code)),
  });
  const currency = useWatch({ control, name: 'currency' });
  const savedEventId = saveEvent.data?.id;

  // An effect, so that the guard below has been lifted before the screen is left.
  useEffect(() => {
    if (!savedEventId) return;
    showSuccessBanner('Event saved.');
    router.dismissTo(`/photographer/events/${savedEventId}`);
  }, [savedEventId]);

  return (
    <Screen
      header={<StackHeader title={event ? 'Edit event' : 'New event'} />}
      footer={
        <>
          <ErrorNotice error={saveEvent.error} />
          <Button
            label={event ? 'Save changes' : 'Create event'}
            isBusy={saveEvent.isPending}
            onPress={handleSubmit((values) => saveEvent.mutate(values))}
          />
        </>
      }
    >
      <ScrollContent gap={18}>
        <CoverField control={control} coverUrl={event?.coverUrl ?? null} />
        <TextField
          control={control}
          name="name"
          label="Event name"
          placeholder="City Marathon"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="city"
          label="City"
          icon="location-outline"
          autoCapitalize="words"
        />
        <DateField control={control} />
        <TimeZoneField control={control} />
        <TextField
          control={control}
          name="pricePerPhotoCents"
          label="Price per photo"
          icon="pricetag-outline"
          inputMode="decimal"
          suffix={currency}
          hint="You keep 80% of each sale."
        />
        <CurrencyField
          control={control}
          currencies={currencies}
          isLocked={event?.isCurrencyLocked ?? false}
        />
        <StatusField control={control} />
        {event?.status === 'open' && <CloseEventButton eventId={event.id} />}
      </ScrollContent>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !savedEventId} />
    </Screen>
  );
}
