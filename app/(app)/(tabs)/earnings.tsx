import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function EarningsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Earnings" />}>
      <ScrollContent>
        <EmptyState
          icon="wallet-outline"
          title="No sales yet"
          message="Add photos to an open event to put them on sale."
        >
          <Button
            label="Go to my events"
            variant="outlined"
            onPress={() => router.navigate('/my-events')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
