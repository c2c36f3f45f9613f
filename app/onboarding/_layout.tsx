import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountProvider } from '@/components/shell/AccountProvider';

export const unstable_settings = { anchor: 'name' };

export default function OnboardingLayout(): ReactNode {
  return (
    <AccountProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </AccountProvider>
  );
}
