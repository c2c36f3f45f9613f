import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { createTint, fixedColors } from '@/constants/colors';
import { gaps } from '@/constants/layout';
import { useIdentityProviders, useSocialSignIn } from '@/lib/auth/social-sign-in';

const PROVIDER_ICONS: Record<string, IconName> = {
  apple: 'logo-apple',
  google: 'logo-google',
  microsoft: 'logo-microsoft',
};

/** One button for each provider that the server offers. Email sign-in works without them. */
export function SocialSignInButtons(): ReactNode {
  const providers = useIdentityProviders().data ?? [];
  const signIn = useSocialSignIn();
  if (providers.length === 0) return null;
  return (
    <Row gap={gaps.row} wraps>
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          label={name}
          accessibilityLabel={`Continue with ${name}`}
          icon={PROVIDER_ICONS[id] ?? 'key-outline'}
          variant="neutral"
          isBusy={signIn.isPending && signIn.variables === id}
          onPress={() => signIn.mutate(id)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%', ...createTint(fixedColors.white) },
});
