import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { AppRuntime } from '@/lib/runtime';

export function AppProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactNode {
  const themeSetting = useStore(runtime.settings, (settings) => settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    onlineManager.setEventListener(runtime.services.network.watchConnection);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ThemeContext value={themeSetting === 'system' ? systemTheme : themeSetting}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </ThemeContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
