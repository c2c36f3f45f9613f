import { useState, type ReactNode } from 'react';
import { FormIntro } from '@/components/auth/FormIntro';
import { RoleCard } from '@/components/auth/RoleCard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { gutters } from '@/constants/layout';
import { useSwitchMode, type Mode } from '@/lib/profile/mode';

export default function RoleScreen(): ReactNode {
  const [mode, setMode] = useState<Mode>('runner');
  const switchMode = useSwitchMode();

  return (
    <Screen
      header={<StackHeader subtitle="Step 2 of 2" />}
      footer={
        <Button
          label="Get started"
          isBusy={switchMode.isPending}
          onPress={() => switchMode.mutate(mode)}
        />
      }
    >
      <ScrollContent gutter={gutters.form}>
        <FormIntro
          icon="flag-outline"
          title="What brings you here?"
          message="One account does both. Switch any time in Profile."
        />
        <Column gap={12} role="radiogroup">
          <RoleCard
            icon="footsteps"
            title="I run"
            description="Find my race photos, record runs and train."
            isSelected={mode === 'runner'}
            onPress={() => setMode('runner')}
          />
          <RoleCard
            icon="camera"
            title="I take photos"
            description="Sell race photos straight off my camera."
            isSelected={mode === 'photographer'}
            onPress={() => setMode('photographer')}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
