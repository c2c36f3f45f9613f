import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { WorkoutPlayer } from '@/components/workouts/WorkoutPlayer';
import { gutters } from '@/constants/layout';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { getLiveStatus, type LiveState, type LiveStatus } from '@/lib/recording/recorder-state';
import { useClockTime } from '@/lib/runs/use-clock-time';
import { useSetting } from '@/lib/settings/use-setting';
import { Countdown } from './Countdown';
import { LiveControls } from './LiveControls';
import { LiveRoute } from './LiveRoute';
import { LiveStats } from './LiveStats';
import { LocationAccessNotice } from './LocationAccessNotice';
import { StatusChip } from './StatusChip';

const CLOCK_INTERVAL_MS = 250;

function LiveHeader({ status }: { status: LiveStatus }): ReactNode {
  const [areVoiceCuesEnabled, setAreVoiceCuesEnabled] = useSetting('areVoiceCuesEnabled');
  return (
    <Row gap={8} justify="space-between" style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigateBack} />
      <StatusChip status={status} />
      <IconButton
        icon={areVoiceCuesEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
        accessibilityLabel={areVoiceCuesEnabled ? 'Turn voice cues off' : 'Turn voice cues on'}
        onPress={() => setAreVoiceCuesEnabled(!areVoiceCuesEnabled)}
      />
    </Row>
  );
}

export function LiveRun({ state }: { state: LiveState }): ReactNode {
  const nowMs = useClockTime(CLOCK_INTERVAL_MS);
  const status = getLiveStatus(state, nowMs);
  if (status === 'countdown') {
    return <Countdown remainingS={Math.ceil((state.recording.startedAtMs - nowMs) / 1000)} />;
  }
  const progress = state.tracker.getProgress(nowMs);
  const { workout } = state.recording;
  const step = workout?.steps[workout.stepIndex];
  return (
    <Screen
      header={<LiveHeader status={status} />}
      footer={<LiveControls isPaused={state.status !== 'recording'} />}
    >
      <ScrollContent gap={12} topPadding={0}>
        {(status === 'waitingForGps' || status === 'weakSignal') && <LocationAccessNotice />}
        {status === 'interrupted' && (
          <Notice
            color="record"
            message="Splitframe closed during this run. It is safe: resume it or finish it."
          />
        )}
        {workout && !step && (
          <Notice
            icon="checkmark-circle"
            message={`${workout.name} complete. Finish now, or keep running.`}
          />
        )}
        {workout && step ? (
          <WorkoutPlayer playback={workout} step={step} progress={progress} status={status} />
        ) : (
          <>
            <LiveStats
              progress={progress}
              status={status}
              altitudeM={state.latestFix?.altM ?? null}
            />
            <LiveRoute state={state} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: gutters.list, paddingVertical: 8 },
});
