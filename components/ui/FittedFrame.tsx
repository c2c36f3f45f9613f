import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { Column } from './Flex';
import { MeasuredView, type Size } from './MeasuredView';

interface FittedFrameProps {
  aspectRatio: number;
  children: (size: Size) => ReactNode;
}

/** The largest rounded frame of `aspectRatio` that fits the free space, centred in it. */
export function FittedFrame({ aspectRatio, children }: FittedFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <MeasuredView style={styles.space}>
      {(space) => {
        const width = Math.floor(Math.min(space.width, space.height * aspectRatio));
        const size = { width, height: Math.floor(width / aspectRatio) };
        return (
          <Column align="center" justify="center" style={space}>
            {width > 0 && <View style={[styles.frame, size]}>{children(size)}</View>}
          </Column>
        );
      }}
    </MeasuredView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  space: { flex: 1, alignSelf: 'stretch', margin: 8 },
  frame: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surface },
}));
