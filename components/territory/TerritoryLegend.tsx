import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getCellColors } from '@/constants/map-style';

function LegendItem({ label, isNew }: { label: string; isNew: boolean }): ReactNode {
  return (
    <Row gap={6}>
      <View style={[styles.swatch, { backgroundColor: getCellColors(isNew).stroke }]} />
      <Text variant="metadata" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

/** Sits below the map, whose bottom edge must leave Google's logo uncovered. */
export function TerritoryLegend(): ReactNode {
  return (
    <Row gap={16} justify="center" wraps>
      <LegendItem label="Covered" isNew={false} />
      <LegendItem label="New this month" isNew />
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: 4 } });
