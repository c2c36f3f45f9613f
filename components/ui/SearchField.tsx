import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useFieldBoxStyle({ isFocused }), styles.box]}>
      <Icon name="search" size={18} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 48, paddingRight: 2 } });
