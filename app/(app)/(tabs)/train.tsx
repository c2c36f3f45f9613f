import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function TrainScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Train" />}>
      <ScrollContent>
        <EmptyState
          icon="stopwatch-outline"
          title="No training yet"
          message="Your training builds on the runs you record."
        >
          <Button label="Go to your runs" variant="outlined" onPress={() => router.navigate('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
