import type { ReactNode } from 'react';
import { SessionScreen } from '@/components/tether/SessionScreen';
import { SetupScreen } from '@/components/tether/SetupScreen';
import { useTetherState } from '@/lib/tether/hooks';

export default function TetherScreen(): ReactNode {
  const { status, setup } = useTetherState();
  return setup && status !== 'idle' ? (
    <SessionScreen setup={setup} />
  ) : (
    <SetupScreen lastSetup={setup} />
  );
}
