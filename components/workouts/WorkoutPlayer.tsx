import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasureText, Stat } from '@/components/runs/Stat';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { createTint, fixedColors, type HeroTone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useUser } from '@/contexts/AccountContext';
import { playHaptic } from '@/lib/feedback/haptics';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { useRecorderCommand } from '@/lib/recording/hooks';
import type { LiveStatus } from '@/lib/recording/recorder-state';
import type { RunProgress } from '@/lib/recording/run-tracker';
import { formatDistance, formatDuration, joinMeasure } from '@/lib/runs/format';
import { ZONES, type ZoneId } from '@/lib/training/zones';
import {
  formatCountdown,
  formatInterval,
  formatStepLength,
  getStepTitle,
} from '@/lib/workouts/format';
import { getStepProgress, type WorkoutPlayback } from '@/lib/workouts/playback';
import type { PlannedStep } from '@/lib/workouts/workout';
import { PaceGauge } from './PaceGauge';
import { StepGraph } from './StepGraph';

const ZONE_TONES: Record<ZoneId, HeroTone> = {
  recovery: 'green',
  easy: 'green',
  steady: 'blue',
  tempo: 'gold',
  speed: 'orange',
};

interface WorkoutPlayerProps {
  playback: WorkoutPlayback;
  /** The current step of `playback`. */
  step: PlannedStep;
  progress: RunProgress;
  status: LiveStatus;
}

function NextStepRow({ nextStep }: { nextStep: PlannedStep | undefined }): ReactNode {
  const { units } = useUser();
  const skipStep = useRecorderCommand('skipWorkoutStep');

  function handleSkip(): void {
    playHaptic('selection');
    skipStep.mutate();
  }

  return (
    <Row gap={12}>
      <Column flex={1} gap={2} accessible>
        <Text variant="overline" style={styles.dimmed}>
          Next
        </Text>
        <Text variant="header" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {nextStep
            ? `${getStepTitle(nextStep)} · ${formatStepLength(nextStep.length, units)}`
            : 'End of workout'}
        </Text>
      </Column>
      <Button
        label="Skip"
        accessibilityLabel="Skip step"
        icon="play-skip-forward"
        variant="neutral"
        size="small"
        onPress={handleSkip}
        style={styles.skipButton}
      />
    </Row>
  );
}

export function WorkoutPlayer({ playback, step, progress, status }: WorkoutPlayerProps): ReactNode {
  const { units } = useUser();
  const { name, steps, stepIndex, stepStart } = playback;
  const { remaining, fraction } = getStepProgress(step.length, stepStart, progress);
  const countdown = formatCountdown(remaining, units);
  const isPaused = status === 'paused' || status === 'interrupted';
  useAnnouncement(getStepTitle(step));
  return (
    <>
      <HeroCard tone={ZONE_TONES[step.zoneId]} gap={8}>
        <Column align="center">
          <Text variant="overline" align="center" style={styles.dimmed}>
            {formatInterval(step) ?? name}
          </Text>
          <Text role="heading" variant="screenTitle" align="center">
            {getStepTitle(step)}
          </Text>
          <View
            accessible
            aria-label={`Left in this step: ${joinMeasure(countdown).trim()}`}
            style={isPaused && styles.dimmed}
          >
            <MeasureText variant="timer" {...countdown} />
          </View>
        </Column>
        <ProgressBar
          fraction={fraction}
          color={ZONES[step.zoneId].color}
          accessibilityLabel="Step progress"
        />
        <NextStepRow nextStep={steps[stepIndex + 1]} />
      </HeroCard>
      <PaceGauge step={step} speedMps={status === 'recording' ? progress.currentSpeedMps : 0} />
      <Card gap={10} style={styles.totals}>
        <Row>
          <Stat
            label="Time"
            align="center"
            value={formatDuration(Math.floor(progress.durationS))}
          />
          <Stat label="Distance" align="center" {...formatDistance(progress.distanceM, units)} />
          <Stat
            label="Step"
            align="center"
            value={String(stepIndex + 1)}
            unit={`of ${steps.length}`}
          />
        </Row>
        <StepGraph steps={steps} height={34} currentIndex={stepIndex} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  skipButton: createTint(fixedColors.white),
  totals: { paddingTop: 8, borderRadius: radii.panel },
});
