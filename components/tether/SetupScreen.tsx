import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import type { Option } from '@/components/ui/OptionSheet';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { OtherFailuresSection } from '@/components/uploads/OtherFailuresSection';
import { useRefreshOnReturn } from '@/lib/api/use-refresh-on-return';
import type { OpenEvent, TetherSetup } from '@/lib/database/schema/tether';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { useOpenEvents } from '@/lib/tether/open-events';
import { SetupForm } from './SetupForm';

function createEventOption({ id, name, city, date }: OpenEvent): Option {
  return { value: id, title: name, subtitle: `${city} · ${formatCalendarDate(date, 'medium')}` };
}

export function SetupScreen({ lastSetup }: { lastSetup: TetherSetup | null }): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const { query, events: openEvents } = useOpenEvents();
  useRefreshOnReturn(query.refetch);
  const header = <TabHeader title="Tether" subtitle="Every shot on sale as you take it" />;

  // With neither a signal nor a stored list, the last event can still be shot.
  const offlineEvents =
    lastSetup && (query.isPaused || query.error)
      ? [{ value: lastSetup.eventId, title: lastSetup.eventName, subtitle: 'Your last event' }]
      : undefined;
  const events = openEvents?.map(createEventOption) ?? offlineEvents;
  const event = events?.find((option) => option.value === eventId) ?? events?.[0];
  if (events && event)
    return <SetupForm header={header} events={events} event={event} lastSetup={lastSetup} />;

  return (
    <Screen header={header}>
      <ScrollContent onRefresh={query.refetch}>
        {events ? (
          <EmptyState
            icon="camera-outline"
            title="No open event"
            message="Shots go on sale in an event. Create, open or join one, then connect your camera here."
          >
            <Button
              label="Create an event"
              icon="add"
              onPress={() => router.navigate('/photographer/events/new')}
            />
            <Button
              label="Go to my events"
              variant="outlined"
              onPress={() => router.navigate('/my-events')}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={query} skeleton={<BlockSkeletons heights={[122, 86, 52, 170]} />} />
        )}
        <OtherFailuresSection />
      </ScrollContent>
    </Screen>
  );
}
