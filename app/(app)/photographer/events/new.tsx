import type { ReactNode } from 'react';
import { EventEditor } from '@/components/photographer/EventEditor';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useCurrencies } from '@/lib/events/queries';

export default function NewEventScreen(): ReactNode {
  const query = useCurrencies();
  if (query.data) return <EventEditor currencies={query.data} />;
  return (
    <FallbackScreen
      title="New event"
      query={query}
      skeleton={<BlockSkeletons heights={[200, 72, 72, 72]} />}
    />
  );
}
