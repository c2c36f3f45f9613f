import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import type { AppRuntime } from '@/lib/runtime';

const routeContext = require.context('./app');

/** Starts the app on `runtime`. `overlay` is drawn above every screen. */
export function registerApp(runtime: AppRuntime, overlay?: ReactNode): void {
  function App(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
