import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StartRunButton } from '@/components/recording/StartRunButton';
import { Stat, StatGroup } from '@/components/runs/Stat';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { gutters, radii } from '@/constants/layout';
import { mapColors } from '@/constants/map-style';
import { useUser } from '@/contexts/AccountContext';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { formatInteger } from '@/lib/format/counts';
import { UNIT_DISTANCES_M } from '@/lib/runs/units';
import type { Territory } from '@/lib/territory/queries';
import { TerritoryLegend } from './TerritoryLegend';
import { TerritoryMap } from './TerritoryMap';

function TerritoryStats({ cellCount, areaM2, newCellCount }: Territory): ReactNode {
  const { units } = useUser();
  const area = areaM2 / UNIT_DISTANCES_M[units] ** 2;
  return (
    <Card>
      <StatGroup>
        <Stat label="Cells" value={formatInteger(cellCount)} />
        <Stat label="Area" value={area.toFixed(area < 10 ? 2 : 1)} unit={`${units}²`} />
        <Stat label="New this month" color="record" value={formatInteger(newCellCount)} />
      </StatGroup>
    </Card>
  );
}

export function TerritoryOverview({ territory }: { territory: Territory }): ReactNode {
  const bottomInset = useBottomInset();
  const { homeRegion, windowDays } = territory;
  if (!homeRegion) {
    return (
      <ScrollContent>
        <EmptyState
          icon="map-outline"
          title={windowDays ? `No cells in the last ${windowDays} days` : 'No territory yet'}
          message="The map is divided into cells the size of a city block. Run through one to claim it."
        >
          <StartRunButton label="Start run" />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <Column flex={1} gap={12} style={[styles.content, { paddingBottom: bottomInset + 12 }]}>
      <TerritoryStats {...territory} />
      <MeasuredView style={styles.map}>
        {(size) => <TerritoryMap homeRegion={homeRegion} {...size} />}
      </MeasuredView>
      <TerritoryLegend />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutters.list, paddingTop: 8 },
  map: {
    flex: 1,
    minHeight: 160,
    borderRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
  },
});
