import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EventCardSkeletons } from '@/components/events/EventCard';
import { InboxButton } from '@/components/notifications/InboxButton';
import { PhotographerEventCard } from '@/components/photographer/PhotographerEventCard';
import { JoinEventSheet } from '@/components/teams/JoinEventSheet';
import { OfflineTetherRow } from '@/components/tether/OfflineTetherRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useRefreshOnReturn } from '@/lib/api/use-refresh-on-return';
import { useRefreshEarnings } from '@/lib/earnings/queries';
import { usePhotographerEvents } from '@/lib/events/queries';

function openNewEvent(): void {
  router.navigate('/photographer/events/new');
}

export default function MyEventsScreen(): ReactNode {
  const query = usePhotographerEvents();
  const [isJoining, setIsJoining] = useState(false);
  const refreshEarnings = useRefreshEarnings();
  const refreshEvents = (): Promise<unknown> => Promise.all([query.refetch(), refreshEarnings()]);
  useRefreshOnReturn(refreshEvents);

  const actions = (
    <>
      <InboxButton />
      <IconButton
        icon="key-outline"
        accessibilityLabel="Join an event"
        onPress={() => setIsJoining(true)}
      />
      <IconButton
        icon="add"
        variant="primary"
        accessibilityLabel="New event"
        onPress={openNewEvent}
      />
    </>
  );
  return (
    <Screen
      header={<TabHeader title="My events" subtitle="The races you photograph" actions={actions} />}
    >
      <PagedList
        query={query}
        onRefresh={refreshEvents}
        ListHeaderComponent={<OfflineTetherRow />}
        skeleton={<EventCardSkeletons />}
        renderItem={({ item }) => <PhotographerEventCard event={item} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title="Shoot your first race"
            message="Create an event, set your price, and every photo you add goes on sale."
          >
            <Button label="Create an event" icon="add" onPress={openNewEvent} />
            <Button
              label="Join an event"
              icon="key-outline"
              variant="outlined"
              onPress={() => setIsJoining(true)}
            />
          </EmptyState>
        }
      />
      {isJoining && <JoinEventSheet onClose={() => setIsJoining(false)} />}
    </Screen>
  );
}
