import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { gaps, radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { Card } from './Card';
import { Column, Row } from './Flex';

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'flex'>;

const PULSE_DURATION_MS = 800;

/** A pulsing block that stands for content while it loads. */
export function Skeleton({ borderRadius = radii.badge, ...size }: SkeletonProps): ReactNode {
  const backgroundColor = useColors().card;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[{ backgroundColor, borderRadius }, size, pulseStyle]} />;
}

/** The skeleton of a column of cards or fields with these heights. */
export function BlockSkeletons({ heights }: { heights: number[] }): ReactNode {
  return (
    <Column gap={gaps.row}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radii.card} />
      ))}
    </Column>
  );
}

/** The skeleton of a list of `ListRow`s. */
export function RowSkeletons({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Column gap={gaps.row}>
      {range(rowCount).map((index) => (
        <Card key={index}>
          <Row gap={12}>
            <Skeleton width={36} height={36} borderRadius={radii.iconTile} />
            <Column flex={1} gap={8}>
              <Skeleton width="65%" height={14} />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
