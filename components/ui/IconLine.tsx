import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/colors';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** One fact after a small icon. */
export function IconLine({
  icon,
  text,
  color = 'secondaryText',
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}): ReactNode {
  return (
    <Row gap={6} style={{ flexShrink: 1 }}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
