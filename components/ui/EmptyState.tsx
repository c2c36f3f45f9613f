import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK } from '@/constants/brand';
import type { ColorName } from '@/constants/colors';
import { gaps } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: ColorName;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

const ILLUSTRATION_SIZE = 124;

export function EmptyState({
  icon,
  title,
  message,
  color = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  const frameColor = useColors()[color];
  return (
    <Column gap={24} justify="center" style={styles.container}>
      <Column gap={8} align="center">
        <Column align="center" justify="center" style={styles.illustration}>
          <Svg
            viewBox="0 0 100 100"
            width={ILLUSTRATION_SIZE}
            height={ILLUSTRATION_SIZE}
            style={StyleSheet.absoluteFill}
          >
            <Path
              d={BRAND_MARK.framePath}
              fill="none"
              stroke={frameColor}
              strokeOpacity={0.5}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
          <IconTile icon={icon} color={color} size={78} />
        </Column>
        <Text role="heading" variant="sheetTitle" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {children ? <Column gap={gaps.row}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 24 },
  illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE, marginBottom: 4 },
  message: { maxWidth: 310 },
});
