import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap={6} align="flex-start" role="alert">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The label above any form control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="label" color="secondaryText" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The style of the box that text fields and select fields share. */
export function useFieldBoxStyle({ isFocused = false, hasError = false }): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox];
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.buttonFill },
  invalidBox: { borderColor: colors.danger },
}));
