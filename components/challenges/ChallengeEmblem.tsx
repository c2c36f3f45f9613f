import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { fixedColors, heroTones, type HeroTone } from '@/constants/colors';
import { fonts } from '@/constants/typography';
import type { Challenge } from '@/lib/challenges/queries';
import { formatLocalDate } from '@/lib/runs/calendar';

const OUTER_HEXAGON = 'M50 6 88 28V72L50 94 12 72V28Z';
const INNER_HEXAGON = 'M50 12 83 31V69L50 88 17 69V31Z';

export function getChallengeTone({ metric, target, isCompleted }: Challenge): HeroTone {
  if (isCompleted) return 'gold';
  if (metric === 'runs') return 'blue';
  return target > 100_000 ? 'orange' : 'green';
}

/** The challenge's badge, which turns gold once it is earned. Decorative. */
export function ChallengeEmblem({
  challenge,
  size,
}: {
  challenge: Challenge;
  size: number;
}): ReactNode {
  const { metric, target, month, isCompleted } = challenge;
  const { start, end, highlight } = heroTones[getChallengeTone(challenge)];
  const detailColor = isCompleted ? end : highlight;
  const textProps = { x: 50, textAnchor: 'middle', fontFamily: fonts.bold } as const;
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        <Path
          d={OUTER_HEXAGON}
          fill={start}
          stroke={start}
          strokeWidth={10}
          strokeLinejoin="round"
        />
        <Path
          d={INNER_HEXAGON}
          fill={isCompleted ? highlight : end}
          stroke={highlight}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={50} cy={27} r={2.5} fill={detailColor} />
        <Text {...textProps} y={56} fontSize={20} fill={isCompleted ? end : fixedColors.white}>
          {metric === 'runs' ? `${target}×` : `${target / 1000}K`}
        </Text>
        <Text {...textProps} y={72} fontSize={11} fill={detailColor}>
          {formatLocalDate(month, 'MMM').toUpperCase()}
        </Text>
      </Svg>
    </View>
  );
}
