import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  onPress: () => void;
  icon?: IconName;
  isLocked?: boolean;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  valueText,
  onPress,
  icon,
  isLocked,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(fieldProps.error) });

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        onPress={handlePress}
        disabled={isLocked}
        aria-label={`${fieldProps.label}: ${valueText}`}
        style={boxStyle}
      >
        {icon && <Icon name={icon} color="mutedText" />}
        <Column flex={1}>
          <Text color={isLocked ? 'mutedText' : 'text'}>{valueText}</Text>
        </Column>
        <Icon name={isLocked ? 'lock-closed' : 'chevron-down'} size={16} color="mutedText" />
      </Touchable>
    </Field>
  );
}
