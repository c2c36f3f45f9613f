import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function MyEventsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="My events" />}>
      <ScrollContent>
        <EmptyState
          icon="calendar-outline"
          title="No events yet"
          message="The races you photograph are kept here."
        >
          <Button
            label="Go to Profile"
            variant="outlined"
            onPress={() => router.navigate('/profile')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
