import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSessionStatus } from '@/lib/session/use-session';

const FIRST_SCREENS = {
  signedIn: '/',
  onboarding: '/onboarding/name',
  signedOut: '/welcome',
} as const;

export default function NotFoundScreen(): ReactNode {
  const firstScreen = FIRST_SCREENS[useSessionStatus()];
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="compass-outline"
          title="Off course"
          message="That link doesn't lead anywhere in Splitframe."
        >
          <Button label="Back to the start" onPress={() => router.dismissTo(firstScreen)} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
