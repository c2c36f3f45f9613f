import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import type { RecordDistance } from '@/lib/recording/best-efforts';
import { formatLocalDate } from '@/lib/runs/calendar';
import { formatDuration, formatEffortPace, RECORD_LABELS } from '@/lib/runs/format';
import type { PersonalRecord } from '@/lib/runs/records';

interface RecordCardProps {
  distance: RecordDistance;
  record: PersonalRecord | undefined;
}

export function RecordCard({ distance, record }: RecordCardProps): ReactNode {
  const { units } = useUser();
  if (!record) {
    return (
      <Card style={[styles.card, styles.emptyCard]}>
        <IconTile icon="trophy-outline" color="mutedText" size={48} />
        <Column flex={1} gap={2}>
          <Text variant="header" color="secondaryText">
            {RECORD_LABELS[distance]}
          </Text>
          <Text variant="caption" color="mutedText">
            Your first run of this distance sets it.
          </Text>
        </Column>
      </Card>
    );
  }
  return (
    <Card onPress={() => router.navigate(`/runs/${record.runId}`)} style={styles.card}>
      <IconTile icon="trophy" color="record" size={48} />
      <Column flex={1} gap={2}>
        <Row wraps align="baseline" justify="space-between" style={styles.line}>
          <Text variant="header">{RECORD_LABELS[distance]}</Text>
          <Text variant="stat">{formatDuration(record.timeS)}</Text>
        </Row>
        <Row wraps justify="space-between" style={styles.line}>
          <Text variant="caption" color="secondaryText">
            {formatLocalDate(record.localDate, 'd MMM yyyy')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatEffortPace(distance, record.timeS, units)}
          </Text>
        </Row>
        <Text variant="metadata" color="mutedText" numberOfLines={1}>
          {record.title}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  line: { columnGap: 12 },
  emptyCard: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
