import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountEffects } from '@/components/shell/AccountEffects';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { PaywallHost } from '@/components/subscription/PaywallHost';

/** A link that opens a screen directly has the tabs beneath it, so Back always leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  return (
    <AccountProvider>
      <Stack screenOptions={{ headerShown: false }} />
      <AccountEffects />
      <PaywallHost />
    </AccountProvider>
  );
}
