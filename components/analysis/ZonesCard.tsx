import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import type { ZoneAnalysis } from '@/lib/analysis/analysis';
import { formatDuration, formatHours } from '@/lib/runs/format';
import { convertPaceS, type Units } from '@/lib/runs/units';
import { formatEffort, ZONE_IDS, ZONES, type ZoneId } from '@/lib/training/zones';

function formatPaceRange(zoneId: ZoneId, thresholdPaceS: number, units: Units): string {
  const formatBound = (id: ZoneId): string =>
    formatDuration(convertPaceS(ZONES[id].minPaceRatio * thresholdPaceS, units));
  const slowerZoneId = ZONE_IDS[ZONE_IDS.indexOf(zoneId) - 1];
  if (!slowerZoneId) return `over ${formatBound(zoneId)} /${units}`;
  if (zoneId === 'speed') return `under ${formatBound(slowerZoneId)} /${units}`;
  return `${formatBound(zoneId)}–${formatBound(slowerZoneId)} /${units}`;
}

export function ZonesCard({ referenceEffort, thresholdPaceS, times }: ZoneAnalysis): ReactNode {
  const { units } = useUser();
  const totalS = Math.max(
    1,
    sumBy(times, ({ durationS }) => durationS),
  );
  const thresholdPace = `${formatDuration(convertPaceS(thresholdPaceS, units))} /${units}`;
  return (
    <>
      <Card gap={18}>
        {times.map(({ zoneId, durationS }) => {
          const { name, description, color } = ZONES[zoneId];
          return (
            <Column key={zoneId} gap={6} accessible>
              <Row gap={8} align="flex-start">
                <Row flex={1} wraps align="baseline" style={styles.line}>
                  <Text variant="bodyStrong">{name}</Text>
                  <Text variant="caption" color="secondaryText">
                    {formatPaceRange(zoneId, thresholdPaceS, units)}
                  </Text>
                </Row>
                <Text variant="price">{Math.round((100 * durationS) / totalS)}%</Text>
              </Row>
              <ProgressBar
                fraction={durationS / totalS}
                color={color}
                accessibilityLabel={`Time in the ${name} zone`}
              />
              <Row wraps justify="space-between" style={styles.line}>
                <Text variant="metadata" color="secondaryText">
                  {description}
                </Text>
                <Text variant="metadata" color="secondaryText">
                  {formatHours(durationS)}
                </Text>
              </Row>
            </Column>
          );
        })}
      </Card>
      <Notice
        message={`Your ${formatEffort(referenceEffort)} suggests you could hold ${thresholdPace} for an hour. The zones are set around that pace and move as your records improve. Each kilometre you run counts towards the zone of its pace.`}
      />
    </>
  );
}

const styles = StyleSheet.create({ line: { columnGap: 8 } });
