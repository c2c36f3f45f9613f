import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function PhotosScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Photos" />}>
      <ScrollContent>
        <EmptyState
          icon="images-outline"
          title="No events yet"
          message="Races appear here when photographers publish them."
        >
          <Button label="Go to your runs" variant="outlined" onPress={() => router.navigate('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
