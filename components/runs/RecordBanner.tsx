import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { applyOpacity, fixedColors } from '@/constants/colors';
import { formatDuration, RECORD_LABELS } from '@/lib/runs/format';
import { useNewRecords } from '@/lib/runs/queries';
import type { Run } from '@/lib/runs/run-repository';

const TROPHY_ENTRANCE = ZoomIn.delay(250).springify().damping(40);

/** The records that `run` set, each with the time gained. */
export function RecordBanner({ run }: { run: Run }): ReactNode {
  const { data: newRecords = [] } = useNewRecords(run);
  if (newRecords.length === 0) return null;
  return (
    <Card gap={10} style={styles.banner}>
      <Row gap={10}>
        <Animated.View entering={TROPHY_ENTRANCE}>
          <IconTile icon="trophy" color="record" />
        </Animated.View>
        <Text role="heading" variant="header" color="record">
          {newRecords.length === 1
            ? 'New personal record'
            : `${newRecords.length} new personal records`}
        </Text>
      </Row>
      {newRecords.map(({ distance, timeS, marginS }) => {
        const marginText = marginS === null ? 'Your first' : `${formatDuration(marginS)} faster`;
        return (
          <Row
            key={distance}
            wraps
            justify="space-between"
            accessible
            aria-label={`New ${RECORD_LABELS[distance]} record: ${formatDuration(timeS)}. ${marginText}`}
          >
            <Text variant="bodyStrong" style={styles.distance}>
              {RECORD_LABELS[distance]}
            </Text>
            <Row gap={10}>
              <Text variant="caption" color="secondaryText">
                {marginText}
              </Text>
              <Text variant="price" align="right" style={styles.time}>
                {formatDuration(timeS)}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: applyOpacity(fixedColors.gold, 0.1),
    borderColor: applyOpacity(fixedColors.gold, 0.4),
  },
  distance: { marginRight: 10 },
  time: { minWidth: 62 },
});
