import { capitalize, minBy } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { applyOpacity } from '@/constants/colors';
import { useUser } from '@/contexts/AccountContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Split } from '@/lib/recording/splits';
import { formatDistance, formatElevation, formatPace, joinMeasure } from '@/lib/runs/format';
import type { Run } from '@/lib/runs/run-repository';
import { createSpeedScale } from '@/lib/runs/speed-scale';
import { UNIT_DISTANCES_M, UNIT_NAMES } from '@/lib/runs/units';

const MIN_BAR_PERCENT = 35;
/** The columns have fixed widths, so that the bars of all rows share one scale. */
const MAX_TEXT_SCALE = 1.4;

function CellText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;
}

interface SplitRowProps {
  split: Split;
  /** The split's number, or the length of a partial split. */
  label: string;
  spokenLabel: string;
  barPercent: number;
  isFastest: boolean;
}

function SplitRow({ split, label, spokenLabel, barPercent, isFastest }: SplitRowProps): ReactNode {
  const styles = useStyles();
  const { units } = useUser();
  const pace = formatPace({ distanceM: UNIT_DISTANCES_M[units], durationS: split.paceS }, units);
  const elevation = joinMeasure(formatElevation(split.elevDeltaM, units));
  return (
    <Row
      accessible
      aria-label={`${spokenLabel}: ${joinMeasure(pace)}, elevation ${elevation}${isFastest ? ', fastest' : ''}`}
    >
      <CellText variant="label" color="secondaryText" style={styles.labelColumn}>
        {label}
      </CellText>
      <CellText
        variant="bodyStrong"
        color={isFastest ? 'accent' : 'text'}
        style={styles.paceColumn}
      >
        {pace.value}
      </CellText>
      <Column flex={1}>
        <Row
          gap={4}
          justify="flex-end"
          style={[styles.bar, isFastest && styles.fastestBar, { width: `${barPercent}%` }]}
        >
          {isFastest && (
            <>
              <Icon name="flash" size={11} color="buttonLabel" />
              <CellText variant="tabLabel" color="buttonLabel" numberOfLines={1}>
                Fastest
              </CellText>
            </>
          )}
        </Row>
      </Column>
      <CellText
        variant="caption"
        color="secondaryText"
        align="right"
        style={styles.elevationColumn}
      >
        {elevation}
      </CellText>
    </Row>
  );
}

/** Returns undefined if every split shows the same time. */
function findFastestSplit(splits: Split[]): Split | undefined {
  const displayedPaces = new Set(splits.map(({ paceS }) => Math.round(paceS)));
  return displayedPaces.size > 1 ? minBy(splits, ({ paceS }) => paceS) : undefined;
}

export function SplitsChart({ splitTables }: Pick<Run, 'splitTables'>): ReactNode {
  const styles = useStyles();
  const { units } = useUser();
  const { splits, partialSplit } = splitTables[units];
  const rows = partialSplit ? [...splits, partialSplit] : splits;
  if (rows.length === 0) return null;

  // A short finishing sprint must not dwarf the whole splits.
  const speeds = (splits.length > 0 ? splits : rows).map(({ paceS }) => 1 / paceS);
  const getBarPercent = createSpeedScale(speeds, [MIN_BAR_PERCENT, 100]);
  const fastestSplit = findFastestSplit(splits);
  return (
    <Section title="Splits">
      <Card gap={8}>
        <Row aria-hidden>
          <CellText variant="overline" color="mutedText" style={styles.labelColumn}>
            {units}
          </CellText>
          <Column flex={1}>
            <CellText variant="overline" color="mutedText">
              Pace
            </CellText>
          </Column>
          <CellText variant="overline" color="mutedText">
            Elev
          </CellText>
        </Row>
        {rows.map((split, index) => {
          const isPartial = split === partialSplit;
          const label = isPartial
            ? formatDistance(split.distanceM, units).value
            : String(index + 1);
          return (
            <SplitRow
              key={index}
              split={split}
              label={label}
              spokenLabel={
                isPartial ? `Last ${label} ${units}` : `${capitalize(UNIT_NAMES[units])} ${label}`
              }
              barPercent={getBarPercent(1 / split.paceS)}
              isFastest={split === fastestSplit}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelColumn: { width: 44, fontVariant: ['tabular-nums'] },
  paceColumn: { width: 58, fontVariant: ['tabular-nums'] },
  elevationColumn: { width: 64 },
  bar: {
    minHeight: 22,
    paddingHorizontal: 8,
    borderRadius: 6,
    backgroundColor: applyOpacity(colors.brand, 0.35),
  },
  fastestBar: { backgroundColor: colors.buttonFill },
}));
