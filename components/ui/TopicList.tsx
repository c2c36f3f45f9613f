import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/colors';
import { Card } from './Card';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

/** Short explanations to read, each under a heading and beside an icon. */
export function TopicList({ topics, color }: { topics: Topic[]; color?: ColorName }): ReactNode {
  return (
    <Card gap={18}>
      {topics.map(({ icon, title, text }) => (
        <Row key={title} gap={12} align="flex-start" accessible>
          <IconTile icon={icon} color={color} />
          <Column flex={1} gap={2}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="row" color="secondaryText">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
