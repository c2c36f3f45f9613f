import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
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
    <Card onPress={() => router.push(`/runs/${record.runId}`)} style={styles.card}>
      <IconTile icon="trophy" color="record" size={48} />
      <Column flex={1} gap={2}>
        <Text variant="header">{RECORD_LABELS[distance]}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {record.title}
        </Text>
        <Text variant="metadata" color="mutedText">
          {formatLocalDate(record.localDate, 'd MMM yyyy')}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text variant="stat">{formatDuration(record.timeS)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatEffortPace(distance, record.timeS, units)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  emptyCard: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
