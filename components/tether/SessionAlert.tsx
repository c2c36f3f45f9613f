import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createTint, type ColorName } from '@/constants/colors';
import { useColors } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/lib/feedback/use-announcement';

interface SessionAlertProps {
  icon: IconName;
  title: string;
  message: string;
  color?: ColorName;
  /** The buttons that resolve it. */
  children?: ReactNode;
}

/** Something that holds up a session, and what to do about it. */
export function SessionAlert({
  icon,
  title,
  message,
  color = 'record',
  children,
}: SessionAlertProps): ReactNode {
  useAnnouncement(title);
  return (
    <Card gap={10} style={[{ padding: 14 }, createTint(useColors()[color])]}>
      <Row gap={10} align="flex-start">
        <Icon name={icon} size={22} color={color} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="row" color="secondaryText">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
