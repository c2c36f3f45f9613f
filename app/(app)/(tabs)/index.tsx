import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function RunsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Runs" />}>
      <ScrollContent>
        <EmptyState
          icon="footsteps-outline"
          title="No runs yet"
          message="Your runs, splits and personal records are kept here."
        >
          <Button
            label="Find your race photos"
            variant="outlined"
            onPress={() => router.navigate('/photos')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
