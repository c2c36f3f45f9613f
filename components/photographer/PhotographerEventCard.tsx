import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EventCard } from '@/components/events/EventCard';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useEventTotals } from '@/lib/earnings/queries';
import type { RaceEvent } from '@/lib/events/queries';
import { formatInteger } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';
import { EventStatusBadge } from './EventStatusBadge';

/** An event with its status and this photographer's sales in it. */
export function PhotographerEventCard({ event }: { event: RaceEvent }): ReactNode {
  const totals = useEventTotals().data;
  const total = totals?.find(({ eventId }) => eventId === event.id);
  return (
    <EventCard
      event={event}
      onPress={() => router.navigate(`/photographer/events/${event.id}`)}
      footer={
        <Row gap={8} justify="space-between" wraps style={{ paddingTop: 6 }}>
          <EventStatusBadge status={event.status} />
          {totals && (
            <Text variant="label" color={total ? 'accent' : 'mutedText'}>
              {total
                ? `${formatInteger(total.saleCount)} sold · ${formatMoney(total.netCents, total.currency)}`
                : 'No sales yet'}
            </Text>
          )}
        </Row>
      }
    />
  );
}
