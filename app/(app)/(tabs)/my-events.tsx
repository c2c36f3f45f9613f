import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EventCard, EventCardSkeletons } from '@/components/events/EventCard';
import { InboxButton } from '@/components/notifications/InboxButton';
import { EventStatusBadge } from '@/components/photographer/EventStatusBadge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { usePhotographerEvents } from '@/lib/events/queries';

function openNewEvent(): void {
  router.push('/photographer/events/new');
}

export default function MyEventsScreen(): ReactNode {
  const query = usePhotographerEvents();
  const actions = (
    <>
      <InboxButton />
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
        skeleton={<EventCardSkeletons />}
        renderItem={({ item }) => (
          <EventCard
            event={item}
            trailing={<EventStatusBadge status={item.status} />}
            onPress={() => router.push(`/photographer/events/${item.id}`)}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title="Shoot your first race"
            message="Create an event, set your price, and every photo you add goes on sale."
          >
            <Button label="Create an event" icon="add" onPress={openNewEvent} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
