import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function TetherScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Tether" />}>
      <ScrollContent>
        <EmptyState
          icon="camera-outline"
          title="No camera connected"
          message="Open one of your events to add photos from this phone."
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
