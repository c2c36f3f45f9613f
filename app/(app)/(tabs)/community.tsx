import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function CommunityScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Community" />}>
      <ScrollContent>
        <EmptyState
          icon="people-outline"
          title="No posts yet"
          message="Races are where runners meet. Find yours."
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
