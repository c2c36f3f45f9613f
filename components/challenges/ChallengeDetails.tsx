import { useState, type ReactNode } from 'react';
import { Stat } from '@/components/runs/Stat';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import { formatChallengeTask, formatChallengeTitle } from '@/lib/challenges/format';
import {
  useChallenges,
  useSetChallengeJoined,
  type MonthChallenge,
} from '@/lib/challenges/queries';
import { formatInteger } from '@/lib/format/counts';
import { countDaysLeft } from '@/lib/runs/calendar';
import type { Units } from '@/lib/runs/units';
import { useToday } from '@/lib/runs/use-clock-time';
import { formatProgress, formatRemainder } from '@/lib/training/metrics';
import { ChallengeEmblem, getChallengeTone } from './ChallengeEmblem';

function LeaveButton({ challenge }: { challenge: MonthChallenge }): ReactNode {
  const setJoined = useSetChallengeJoined(challenge);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Leave challenge" variant="text" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Leave this challenge?"
          message="You give up its badge. If you join again this month, all your runs still count."
          confirmLabel="Leave"
          isDestructive
          mutation={setJoined}
          onConfirm={() => setJoined.mutate(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function JoinButton({ challenge }: { challenge: MonthChallenge }): ReactNode {
  const setJoined = useSetChallengeJoined(challenge);
  return (
    <>
      <ErrorNotice error={setJoined.error} />
      <Button
        label="Join challenge"
        isBusy={setJoined.isPending}
        onPress={() => setJoined.mutate(true)}
      />
    </>
  );
}

function describeStanding(challenge: MonthChallenge, units: Units): string {
  if (challenge.isCompleted) return 'Completed';
  return challenge.progress >= challenge.target
    ? 'Join to claim the badge'
    : formatRemainder(challenge, units);
}

export function ChallengeDetails({ challenge }: { challenge: MonthChallenge }): ReactNode {
  const { units } = useUser();
  const { refetch } = useChallenges();
  const dayCount = countDaysLeft(useToday(), 'month');
  const { isJoined, isCompleted, progress, target, participantCount } = challenge;
  return (
    <Screen
      header={<StackHeader title="Challenge" />}
      footer={!isJoined && <JoinButton challenge={challenge} />}
    >
      <ScrollContent gap={14} onRefresh={refetch}>
        <HeroCard tone={getChallengeTone(challenge)}>
          <Column align="center" gap={6}>
            <ChallengeEmblem challenge={challenge} size={148} />
            <Text role="heading" variant="screenTitle" align="center">
              {formatChallengeTitle(challenge)}
            </Text>
            <Text align="center">
              {isCompleted ? 'You earned this badge.' : formatChallengeTask(challenge, units)}
            </Text>
          </Column>
        </HeroCard>
        <Card gap={12}>
          <Row gap={8} align="baseline" justify="space-between" wraps>
            <Text variant="stat">{formatProgress(challenge, units)}</Text>
            <Text variant="label" color="accent">
              {describeStanding(challenge, units)}
            </Text>
          </Row>
          <ProgressBar fraction={progress / target} accessibilityLabel="Challenge progress" />
        </Card>
        <Card>
          <Row>
            <Stat
              label={dayCount === 1 ? 'Day left' : 'Days left'}
              align="center"
              value={String(dayCount)}
            />
            <Stat label="Taking part" align="center" value={formatInteger(participantCount)} />
          </Row>
        </Card>
        <Notice message="Every run you save this month counts once it has synced, even from before you joined." />
        {isJoined && <LeaveButton challenge={challenge} />}
      </ScrollContent>
    </Screen>
  );
}
