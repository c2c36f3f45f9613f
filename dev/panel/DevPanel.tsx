import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { useSessionUser } from '@/lib/session/use-session';
import { useDevControls } from '../controls';
import { ControlSwitch } from './ControlSwitch';
import { PutMeInRace } from './PutMeInRace';
import { SubscriptionControls } from './SubscriptionControls';
import { TestLogins } from './TestLogins';

/** Test logins and the stand-ins' controls. `children` are the controls of one entry point. */
export function DevPanel({ children }: { children?: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isHidden = useDevControls((controls) => controls.isDevUiHidden);
  const topInset = useSafeAreaInsets().top;
  const user = useSessionUser();
  const closePanel = (): void => setIsOpen(false);

  if (isHidden) return null;
  if (isOpen) {
    return (
      <Sheet title="Dev panel" onClose={closePanel}>
        <TestLogins onSignedIn={closePanel} />
        <PutMeInRace />
        {children}
        <SubscriptionControls />
        <Section title="Network" variant="overline">
          <RowGroup>
            <ControlSwitch name="isAirplaneMode" icon="airplane-outline" title="Airplane mode" />
          </RowGroup>
        </Section>
      </Sheet>
    );
  }
  if (!user) {
    return (
      <Button
        label="Test logins"
        size="small"
        onPress={() => setIsOpen(true)}
        style={[styles.loginButton, { top: topInset + 56 }]}
      />
    );
  }
  return (
    <Touchable
      aria-label="Dev panel"
      hitSlop={12}
      onPress={() => setIsOpen(true)}
      style={styles.handle}
    >
      <Text variant="tabLabel" align="center" style={styles.handleLabel}>
        {'D\nE\nV'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  loginButton: { position: 'absolute', right: 16 },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    paddingVertical: 8,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: fixedColors.gold,
  },
  handleLabel: { color: fixedColors.black },
});
