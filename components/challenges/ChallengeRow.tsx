import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import { formatChallengeTask, formatChallengeTitle } from '@/lib/challenges/format';
import type { MonthChallenge } from '@/lib/challenges/queries';
import { formatCount } from '@/lib/format/counts';
import { formatProgress } from '@/lib/training/metrics';
import { ChallengeEmblem } from './ChallengeEmblem';

export function ChallengeRow({ challenge }: { challenge: MonthChallenge }): ReactNode {
  const { units } = useUser();
  const { kind, isJoined, isCompleted, progress, target } = challenge;
  return (
    <Card onPress={() => router.navigate(`/challenges/${kind}`)} style={styles.card}>
      <ChallengeEmblem challenge={challenge} size={60} />
      <Column flex={1} gap={5}>
        <Row wraps style={styles.title}>
          <Text variant="bodyStrong">{formatChallengeTitle(challenge)}</Text>
          {isCompleted && <Badge label="Completed" color="record" />}
          {isJoined && !isCompleted && <Badge label="Joined" />}
        </Row>
        {isJoined && (
          <ProgressBar fraction={progress / target} accessibilityLabel="Challenge progress" />
        )}
        <Text variant="metadata" color="secondaryText">
          {isJoined ? formatProgress(challenge, units) : formatChallengeTask(challenge, units)}
          {challenge.participantCount > 0 &&
            ` · ${formatCount(challenge.participantCount, 'runner')}`}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="mutedText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  title: { columnGap: 8, rowGap: 2 },
});
