import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { RecordingBarHost } from '@/components/recording/RecordingBar';
import { AccountEffects } from '@/components/shell/AccountEffects';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { PaywallHost } from '@/components/subscription/PaywallHost';

/** A link that opens a screen directly has the tabs beneath it, so Back always leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };

/** The tabs host the bar above their tab bar, and the selfie camera needs the whole screen. */
const ROUTES_WITHOUT_RECORDING_BAR = [
  '(tabs)',
  'events/[id]/selfie',
  'runs/location-access',
  'runs/record',
];

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  if (ROUTES_WITHOUT_RECORDING_BAR.includes(route.name)) return children;
  return <RecordingBarHost>{children}</RecordingBarHost>;
}

export default function SignedInLayout(): ReactNode {
  return (
    <AccountProvider>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
      <AccountEffects />
      <PaywallHost />
    </AccountProvider>
  );
}
