import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { NavigationTheme } from '@/components/shell/NavigationTheme';
import { BannerHost } from '@/components/ui/BannerHost';
import { usePendingLinkCapture } from '@/lib/navigation/pending-link';
import { useSessionStatus } from '@/lib/session/use-session';
import { useSessionCleanup } from '@/lib/session/use-session-cleanup';
import { useAppStartup } from '@/lib/shell/use-app-startup';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

function RootStack(): ReactNode {
  const status = useSessionStatus();
  usePendingLinkCapture(status === 'signedIn');
  useSessionCleanup();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Screen name="privacy" options={{ animation: 'default' }} />
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  if (!useAppStartup()) return null;
  return (
    <NavigationTheme>
      <RootStack />
      <BannerHost />
    </NavigationTheme>
  );
}
