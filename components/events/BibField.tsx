import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { radii } from '@/constants/layout';
import { fonts } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';

interface BibFieldProps {
  control: Control<{ bib: string }>;
  onSubmit: () => void;
  autoFocus?: boolean;
}

/** The bib number input, drawn as a race bib with its four pin holes. */
export function BibField({ control, onSubmit, autoFocus }: BibFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'bib' });
  const pinHole = <View style={styles.pinHole} />;

  return (
    <Column gap={8}>
      <View style={[styles.bib, fieldState.invalid && styles.invalidBib]}>
        <Row justify="space-between" style={styles.topBand} aria-hidden>
          {pinHole}
          <Text variant="overline" color="buttonLabel">
            Your bib number
          </Text>
          {pinHole}
        </Row>
        <Row>
          <TextInput
            ref={ref}
            aria-label="Bib number"
            value={value}
            onChangeText={onChange}
            onSubmitEditing={() => onSubmit()}
            placeholder="0000"
            placeholderTextColor={colors.strongBorder}
            inputMode="numeric"
            enterKeyHint="search"
            autoFocus={autoFocus}
            maxFontSizeMultiplier={1.1}
            style={styles.input}
          />
        </Row>
        <Row justify="space-between" style={styles.bottomBand}>
          {pinHole}
          {pinHole}
        </Row>
      </View>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bib: {
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.buttonFill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  invalidBib: { borderColor: colors.danger },
  topBand: { paddingHorizontal: 12, paddingVertical: 9, backgroundColor: colors.buttonFill },
  bottomBand: { paddingHorizontal: 12, paddingVertical: 7, backgroundColor: colors.card },
  pinHole: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.page,
  },
  input: {
    paddingVertical: 4,
    fontFamily: fonts.bold,
    fontSize: 60,
    letterSpacing: 4,
    textAlign: 'center',
  },
}));
