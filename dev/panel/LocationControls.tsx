import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { setDevControls, useDevControls } from '../controls';
import { REPLAY_PLANS } from '../stand-ins/replay-location';
import { ControlChips } from './ControlChips';
import { ControlSwitch } from './ControlSwitch';

const ACCESS_LABELS = {
  granted: 'Granted',
  denied: 'Denied',
  approximate: 'Approximate',
  servicesOff: 'Services off',
};

async function pickTrackFile(): Promise<void> {
  const { assets } = await getDocumentAsync({ type: 'application/json', base64: false });
  if (assets?.[0]) setDevControls({ replaySource: assets[0].uri });
}

export function LocationControls(): ReactNode {
  const controls = useDevControls();
  return (
    <>
      <Section title="The next run replays" variant="overline">
        <Row wraps style={{ columnGap: 8 }}>
          {Object.keys(REPLAY_PLANS).map((replaySource) => (
            <Chip
              key={replaySource}
              label={replaySource}
              isSelected={replaySource === controls.replaySource}
              onPress={() => setDevControls({ replaySource })}
            />
          ))}
          <Chip
            label="A track file…"
            isSelected={!(controls.replaySource in REPLAY_PLANS)}
            onPress={pickTrackFile}
          />
        </Row>
        <RowGroup>
          <ControlSwitch name="isReplayFast" icon="play-forward-outline" title="Fast replay" />
          <ControlSwitch name="isGpsLost" icon="navigate-outline" title="Lose the GPS signal" />
        </RowGroup>
      </Section>
      <Section title="Location access" variant="overline">
        <ControlChips name="locationAccess" labels={ACCESS_LABELS} />
      </Section>
    </>
  );
}
