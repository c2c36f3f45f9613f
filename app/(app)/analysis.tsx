import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AnalysisReport } from '@/components/analysis/AnalysisReport';
import { LockedAnalysis } from '@/components/analysis/LockedAnalysis';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useIsPro, useProGate } from '@/lib/subscription/pro-gate';

export default function AnalysisScreen(): ReactNode {
  const isPro = useIsPro();
  const requirePro = useProGate();
  return (
    <Screen
      header={<StackHeader title="Analysis" />}
      footer={!isPro && <Button label="Unlock with Pro" onPress={() => requirePro('analysis')} />}
    >
      {/* On iOS, dragging along a chart must not swipe back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {isPro ? <AnalysisReport /> : <LockedAnalysis />}
    </Screen>
  );
}
