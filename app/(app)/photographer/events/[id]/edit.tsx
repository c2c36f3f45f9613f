import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventEditor } from '@/components/photographer/EventEditor';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useCurrencies, useEvent } from '@/lib/events/queries';
import { navigateBack } from '@/lib/navigation/navigate-back';

export default function EditEventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const eventQuery = useEvent(id);
  const currencyQuery = useCurrencies();
  const event = eventQuery.data;

  if (!event || !currencyQuery.data) {
    return (
      <FallbackScreen
        title="Edit event"
        query={event ? currencyQuery : eventQuery}
        skeleton={<BlockSkeletons heights={[200, 72, 72, 72]} />}
      />
    );
  }
  if (event.status !== 'closed')
    return <EventEditor event={event} currencies={currencyQuery.data} />;
  return (
    <Screen header={<StackHeader title={event.name} />}>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title="This event is closed"
          message="It can no longer be edited. Its photos stay searchable and on sale."
        >
          <Button label="Done" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
