import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { mapColors } from '@/constants/map-style';
import { useUser } from '@/contexts/AccountContext';
import { formatLocalDate } from '@/lib/runs/calendar';
import { formatDistance, formatDuration, formatPace, RECORD_LABELS } from '@/lib/runs/format';
import type { HistoryRun } from '@/lib/runs/history';
import { useRecords, useUnsyncedRun } from '@/lib/runs/queries';
import { decodeRoute } from '@/lib/runs/route';
import { RouteDrawing } from './RouteDrawing';
import { MeasureText } from './Stat';

const THUMBNAIL_SIZE = 76;

function RouteThumbnail({ polylines }: { polylines: string[] }): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.thumbnail}>
      {polylines.length > 0 ? (
        <RouteDrawing
          route={decodeRoute(polylines)}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          padding={10}
          strokeWidth={1.75}
          color={fixedColors.brightGreen}
        />
      ) : (
        <Icon name="footsteps" size={26} color="brand" />
      )}
    </Column>
  );
}

function RunBadges({ runId }: { runId: string }): ReactNode {
  const unsyncedRun = useUnsyncedRun(runId);
  const records = useRecords().data?.filter((record) => record.runId === runId) ?? [];
  if (!unsyncedRun && records.length === 0) return null;
  return (
    <Row gap={6} wraps style={styles.badges}>
      {records.map(({ distance }) => (
        <Badge key={distance} icon="trophy" color="record" label={RECORD_LABELS[distance]} />
      ))}
      {unsyncedRun &&
        (unsyncedRun.refusalMessage ? (
          <Badge icon="alert-circle" color="danger" label="Not synced" />
        ) : (
          <Badge icon="cloud-upload-outline" color="distance" label="Waiting to sync" />
        ))}
    </Row>
  );
}

export function RunRow({
  run,
  onPress = () => router.navigate(`/runs/${run.id}`),
}: {
  run: HistoryRun;
  onPress?: () => void;
}): ReactNode {
  const { units } = useUser();
  return (
    <Card onPress={onPress} style={styles.card}>
      <RouteThumbnail polylines={run.polylines} />
      <Column flex={1} gap={2}>
        <Text variant="metadata" color="secondaryText">
          {formatLocalDate(run.localDate, 'EEE d MMM')} · {run.localTime}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1}>
          {run.title}
        </Text>
        <Row wraps justify="space-between" style={styles.figures}>
          <MeasureText variant="price" color="accent" {...formatDistance(run.distanceM, units)} />
          <MeasureText variant="price" {...formatPace(run, units)} />
          <MeasureText variant="price" value={formatDuration(run.durationS)} />
        </Row>
        <RunBadges runId={run.id} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingRight: 14 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.input,
    backgroundColor: mapColors.land,
  },
  figures: { marginTop: 4, columnGap: 6 },
  badges: { marginTop: 4 },
});
