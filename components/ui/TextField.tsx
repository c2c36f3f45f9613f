import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    Omit<FieldProps, 'error'>,
    Omit<TextInputProps, 'ref' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  icon?: IconName;
  /** A unit shown after the value. */
  suffix?: string;
}

/** A labelled text input bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  suffix,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: fieldState.invalid });

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} color="mutedText" />}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="bodyStrong" color="mutedText">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
