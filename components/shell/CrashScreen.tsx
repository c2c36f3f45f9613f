import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { gutters } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

/** The error boundary's screen. It renders outside the navigator, so it cannot use `Screen` or `ScrollContent`. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const backgroundColor = useColors().page;
  useEffect(() => hideSplashScreen(), []);
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, padding: gutters.list }}>
        <EmptyState
          icon="bandage-outline"
          color="danger"
          title="Splitframe stumbled"
          message="Something unexpected happened. What you've saved is still on this phone."
        >
          <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
