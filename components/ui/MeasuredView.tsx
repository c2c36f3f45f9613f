import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasuredViewProps {
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Gives a drawing the size that layout has assigned to it. The drawing does not affect that size. */
export function MeasuredView({ style, children }: MeasuredViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      testID="measured-view"
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && <View style={{ position: 'absolute' }}>{children(size)}</View>}
    </View>
  );
}
