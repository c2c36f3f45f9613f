import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Flex';
import { gaps, radii } from '@/constants/layout';
import { playHaptic } from '@/lib/feedback/haptics';
import { useRecorderCommand, useResumeRun } from '@/lib/recording/hooks';

export function LiveControls({ isPaused }: { isPaused: boolean }): ReactNode {
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const pauseRun = useRecorderCommand('pauseRecording');
  const resumeRun = useResumeRun();
  const finishRun = useRecorderCommand('finishRecording');

  function togglePause(): void {
    playHaptic('selection');
    (isPaused ? resumeRun : pauseRun).mutate();
  }

  function confirmFinish(): void {
    playHaptic('heavy');
    finishRun.mutate();
  }

  return (
    <Row gap={gaps.row}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        onPress={togglePause}
        style={[styles.button, { flex: 4 }]}
      />
      <Button
        label="Finish"
        icon="stop"
        variant="neutral"
        onPress={() => setIsConfirmingFinish(true)}
        style={[styles.button, { flex: 3 }]}
      />
      {isConfirmingFinish && (
        <ConfirmSheet
          title="Finish this run?"
          message="Recording stops, and you can look over your run before saving it."
          confirmLabel="Finish run"
          cancelLabel="Keep going"
          mutation={finishRun}
          onConfirm={confirmFinish}
          onClose={() => setIsConfirmingFinish(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 68, paddingHorizontal: 4, borderRadius: radii.panel },
});
