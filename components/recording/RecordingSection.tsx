import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useUser } from '@/contexts/AccountContext';
import { useRecorderStatus } from '@/lib/recording/hooks';
import { UNIT_NAMES } from '@/lib/runs/units';
import { useSetting } from '@/lib/settings/use-setting';

export function RecordingSection(): ReactNode {
  const { units } = useUser();
  const hasUnsavedRun = useRecorderStatus() !== 'idle';
  const [areVoiceCuesEnabled, setAreVoiceCuesEnabled] = useSetting('areVoiceCuesEnabled');
  const [isAutopauseEnabled, setIsAutopauseEnabled] = useSetting('isAutopauseEnabled');
  const [isKeepAwakeEnabled, setIsKeepAwakeEnabled] = useSetting('isKeepAwakeEnabled');
  return (
    <Section title="Recording" variant="overline">
      <RowGroup>
        <SwitchRow
          icon="volume-high-outline"
          title="Voice cues"
          subtitle={`Hear workout steps, and your time after every ${UNIT_NAMES[units]}`}
          isOn={areVoiceCuesEnabled}
          onChange={setAreVoiceCuesEnabled}
        />
        <SwitchRow
          icon="pause-circle-outline"
          title="Auto-pause"
          subtitle={
            hasUnsavedRun ? 'A change applies from your next run' : 'The clock stops when you do'
          }
          isOn={isAutopauseEnabled}
          onChange={setIsAutopauseEnabled}
        />
        <SwitchRow
          icon="sunny-outline"
          title="Keep screen awake"
          subtitle="During a run. Uses more battery"
          isOn={isKeepAwakeEnabled}
          onChange={setIsKeepAwakeEnabled}
        />
      </RowGroup>
    </Section>
  );
}
