import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { IconLine } from '@/components/ui/IconLine';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { formatChallengeTitle } from '@/lib/challenges/format';
import { useChallenges, type Challenge } from '@/lib/challenges/queries';
import { formatCount } from '@/lib/format/counts';
import { countDaysLeft, formatLocalDate } from '@/lib/runs/calendar';
import { useToday } from '@/lib/runs/use-clock-time';
import { ChallengeEmblem } from './ChallengeEmblem';
import { ChallengeRow } from './ChallengeRow';

function EarnedBadge({ challenge }: { challenge: Challenge }): ReactNode {
  return (
    <Column align="center" gap={2} accessible style={styles.badge}>
      <ChallengeEmblem challenge={challenge} size={84} />
      <Text variant="label" align="center" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        {formatChallengeTitle(challenge)}
      </Text>
      <Text variant="metadata" color="secondaryText" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        {formatLocalDate(challenge.month, 'yyyy')}
      </Text>
    </Column>
  );
}

/** This month's challenges, followed by the badges of all months. */
export function ChallengeSections(): ReactNode {
  const challengesQuery = useChallenges();
  const badges = challengesQuery.data?.badges ?? [];
  const daysLeft = formatCount(countDaysLeft(useToday(), 'month'), 'day');
  return (
    <>
      <Section
        title="Monthly challenges"
        action={<IconLine icon="time-outline" text={`${daysLeft} left`} />}
      >
        <QueryState
          query={challengesQuery}
          skeleton={<BlockSkeletons heights={[86, 86, 86, 86]} />}
        >
          {({ items }) =>
            items.map((challenge) => <ChallengeRow key={challenge.kind} challenge={challenge} />)
          }
        </QueryState>
      </Section>
      {badges.length > 0 && (
        <Section title="Your badges">
          <Row align="flex-start" wraps>
            {badges.map((challenge) => (
              <EarnedBadge key={`${challenge.month} ${challenge.kind}`} challenge={challenge} />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ badge: { width: '33.3%', padding: 6 } });
