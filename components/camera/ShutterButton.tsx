import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';

interface ShutterButtonProps {
  accessibilityLabel: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  accessibilityLabel,
  isBusy,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <Column align="center" justify="center" style={styles.disc}>
        {isBusy && <ActivityIndicator color={fixedColors.black} aria-hidden />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 4, borderRadius: radii.pill, borderWidth: 4, borderColor: fixedColors.white },
  disc: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: fixedColors.white },
  disabled: { opacity: 0.4 },
});
