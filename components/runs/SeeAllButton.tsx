import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';

/** The action of a `Section`. Its touch area extends beyond the heading without enlarging it. */
export function SeeAllButton(
  props: Required<Pick<ButtonProps, 'accessibilityLabel' | 'onPress'>>,
): ReactNode {
  return <Button label="See all" variant="text" size="small" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { marginVertical: -10, paddingHorizontal: 0 } });
