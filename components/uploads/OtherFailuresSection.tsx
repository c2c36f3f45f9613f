import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { useFailedEventIds } from '@/lib/uploads/queries';
import { UploadSummaryCard } from './UploadSummaryCard';

/** The only way to the failed uploads of an event that the user has left or been removed from. */
export function OtherFailuresSection({ selectedEventId }: { selectedEventId?: string }): ReactNode {
  const eventIds = useFailedEventIds().filter((eventId) => eventId !== selectedEventId);
  if (eventIds.length === 0) return null;
  return (
    <Section title="Left from other events" variant="overline">
      {eventIds.map((eventId) => (
        <UploadSummaryCard key={eventId} eventId={eventId} />
      ))}
    </Section>
  );
}
