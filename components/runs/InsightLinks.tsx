import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { gaps } from '@/constants/layout';

const LINKS = [
  {
    href: '/analysis',
    title: 'Analysis',
    subtitle: 'Trends, zones',
    icon: 'stats-chart',
    color: 'distance',
  },
  { href: '/territory', title: 'Territory', subtitle: 'Your map', icon: 'map', color: 'accent' },
] as const;

export function InsightLinks(): ReactNode {
  return (
    <Row gap={gaps.row} align="stretch" wraps>
      {LINKS.map(({ href, title, subtitle, icon, color }) => (
        <Card
          key={href}
          aria-label={title}
          onPress={() => router.navigate(href)}
          style={styles.card}
        >
          <IconTile icon={icon} color={color} />
          <Column>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="metadata" color="secondaryText">
              {subtitle}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '47%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
  },
});
