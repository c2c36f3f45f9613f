import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { fonts, getMaxTextScale } from '@/constants/typography';
import { createThemedStyles, useColors, useThemeName } from '@/contexts/ThemeContext';

const FONT_SIZE = 16;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a box. The box around it shows focus. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.mutedText}
      maxFontSizeMultiplier={getMaxTextScale(FONT_SIZE)}
      cursorColor={colors.brand}
      keyboardAppearance={useThemeName()}
      style={[styles.input, props.multiline && styles.multilineInput, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: FONT_SIZE,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
}));
