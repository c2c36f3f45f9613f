import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { gaps } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { RECORD_DISTANCES } from '@/lib/recording/best-efforts';
import { formatLocalDate } from '@/lib/runs/calendar';
import { formatDuration, RECORD_LABELS } from '@/lib/runs/format';
import { useRecords } from '@/lib/runs/queries';
import { SeeAllButton } from './SeeAllButton';
import { MeasureText } from './Stat';

const TILE_DISTANCES = RECORD_DISTANCES.slice(0, 3);

function openRecordsScreen(): void {
  router.navigate('/runs/records');
}

export function RecordTiles(): ReactNode {
  const { data: records = [] } = useRecords();
  return (
    <Section
      title="Personal records"
      action={<SeeAllButton accessibilityLabel="See all records" onPress={openRecordsScreen} />}
    >
      <Row gap={gaps.row} align="stretch">
        {TILE_DISTANCES.map((distance) => {
          const record = records.find((candidate) => candidate.distance === distance);
          const timeText = record && formatDuration(record.timeS);
          return (
            <Card
              key={distance}
              gap={2}
              aria-label={`${RECORD_LABELS[distance]} record: ${timeText ?? 'none yet'}`}
              onPress={record ? () => router.navigate(`/runs/${record.runId}`) : openRecordsScreen}
              style={styles.tile}
            >
              <Row gap={5}>
                <Icon
                  name={record ? 'trophy' : 'trophy-outline'}
                  size={14}
                  color={record ? 'record' : 'mutedText'}
                />
                <Text variant="label" color={record ? 'record' : 'mutedText'}>
                  {RECORD_LABELS[distance]}
                </Text>
              </Row>
              <MeasureText value={timeText ?? '–'} color={record ? 'text' : 'mutedText'} />
              <Text
                variant="metadata"
                color="secondaryText"
                maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
              >
                {record ? formatLocalDate(record.localDate, 'd MMM yyyy') : 'Not yet'}
              </Text>
            </Card>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 12, paddingRight: 4 },
});
