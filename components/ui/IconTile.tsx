import type { ReactNode } from 'react';
import { applyOpacity, type ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

const DEFAULT_SIZE = 36;

export function IconTile({
  icon,
  color = 'accent',
  size = DEFAULT_SIZE,
}: IconTileProps): ReactNode {
  const backgroundColor = applyOpacity(useColors()[color], 0.12);
  const borderRadius = (radii.iconTile * size) / DEFAULT_SIZE;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </Column>
  );
}
