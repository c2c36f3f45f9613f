import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { TerritoryOverview } from '@/components/territory/TerritoryOverview';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useProGate } from '@/lib/subscription/pro-gate';
import { useTerritory } from '@/lib/territory/queries';

export default function TerritoryScreen(): ReactNode {
  const territoryQuery = useTerritory();
  const requirePro = useProGate();
  const territory = territoryQuery.data;
  if (!territory)
    return (
      <FallbackScreen
        title="Territory"
        query={territoryQuery}
        skeleton={<BlockSkeletons heights={[82, 480]} />}
      />
    );

  const { windowDays } = territory;
  return (
    <Screen
      header={
        <StackHeader
          title="Territory"
          subtitle={windowDays ? `Last ${windowDays} days` : 'All time'}
        />
      }
      footer={
        windowDays !== null && (
          <Button
            label="See all time with Pro"
            icon="lock-closed"
            variant="tinted"
            onPress={() => requirePro('territory')}
          />
        )
      }
    >
      {/* On iOS, dragging the map must not swipe back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <TerritoryOverview territory={territory} />
    </Screen>
  );
}
