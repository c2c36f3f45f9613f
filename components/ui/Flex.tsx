import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, flex, align, justify, style, ...props }: FlexProps): ReactNode {
  return (
    <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...props} />
  );
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: FlexProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
