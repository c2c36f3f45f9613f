import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { CODE_LENGTH } from '@/lib/auth/email-sign-in';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste and one-time-code autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Row gap={8} justify="space-between" aria-hidden>
        {range(CODE_LENGTH).map((index) => (
          <Column
            key={index}
            align="center"
            justify="center"
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <Text variant="liveStat">{code[index]}</Text>
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    maxWidth: 52,
    height: 60,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.buttonFill },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
