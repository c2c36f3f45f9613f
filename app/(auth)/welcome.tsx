import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SocialSignInButtons } from '@/components/auth/SocialSignInButtons';
import { WelcomeBackground, WelcomeIllustration } from '@/components/auth/WelcomeArtwork';
import { Wordmark } from '@/components/brand/Wordmark';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { gaps, gutters } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useHasSessionExpired } from '@/lib/session/use-session';

export default function WelcomeScreen(): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const hasSessionExpired = useHasSessionExpired();
  return (
    <ThemeContext value="dark">
      <Screen isFullBleed>
        <WelcomeBackground />
        <ScrollContent gutter={gutters.form} gap={20} topPadding={topInset + 8}>
          <Row justify="space-between">
            <Wordmark height={30} />
            <IconButton
              icon="shield-checkmark-outline"
              variant="plain"
              accessibilityLabel="Your privacy"
              onPress={() => router.navigate('/privacy')}
            />
          </Row>
          <View style={styles.illustration}>
            <WelcomeIllustration />
          </View>
          <Column gap={10}>
            <Text role="heading" variant="tabTitle" style={styles.headline}>
              {'Every split.\nEvery frame.'}
            </Text>
            <Text color="secondaryText">
              Record your runs, and find your race photos by bib or selfie.
            </Text>
          </Column>
          <Column gap={gaps.row}>
            {hasSessionExpired && (
              <Notice message="Your session has ended. Please sign in again." />
            )}
            <Button
              label="Continue with email"
              icon="mail"
              onPress={() => router.navigate('/sign-in')}
            />
            <SocialSignInButtons />
          </Column>
        </ScrollContent>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  illustration: { flex: 1, minHeight: 160, marginHorizontal: -12 },
  headline: { fontSize: 42, lineHeight: 46, letterSpacing: -1 },
});
