import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportButtons } from '@/components/export/ExportButtons';
import { Button } from '@/components/ui/Button';
import { FittedFrame } from '@/components/ui/FittedFrame';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { ART_CANVAS } from '@/constants/art';
import { gutters, MIN_TOUCH_SIZE } from '@/constants/layout';
import { ART_TEMPLATES } from '@/lib/art/design';
import { useArtDraft } from '@/lib/art/use-art-draft';
import type { Run } from '@/lib/runs/run-repository';
import type { LocalImage } from '@/lib/services/files';
import { useIsPro, useProGate } from '@/lib/subscription/pro-gate';
import { AccentPicker } from './AccentPicker';
import { ArtPreview } from './ArtPreview';
import { BackgroundPanel } from './BackgroundPanel';
import { DetailsPanel } from './DetailsPanel';
import { TemplatePanel } from './TemplatePanel';
import { useArtExport } from './use-art-export';

const PANELS = { template: TemplatePanel, background: BackgroundPanel, details: DetailsPanel };

type PanelName = keyof typeof PANELS;

const PANEL_SEGMENTS: Segment<PanelName>[] = [
  { value: 'template', label: 'Template' },
  { value: 'background', label: 'Background' },
  { value: 'details', label: 'Details' },
];

export function ArtEditor({
  run,
  initialPhoto,
}: {
  run: Run;
  initialPhoto: LocalImage | null;
}): ReactNode {
  const draft = useArtDraft(run, initialPhoto);
  const { stage, createImage } = useArtExport(run.id, draft);
  const [panelName, setPanelName] = useState<PanelName>('template');
  const requirePro = useProGate();
  const { name, isFree } = ART_TEMPLATES[draft.design.template];
  const isUnlocked = useIsPro() || isFree;
  const Panel = PANELS[panelName];

  const footer = isUnlocked ? (
    <ExportButtons createImage={createImage} />
  ) : (
    <Button
      label={`Unlock ${name} with Pro`}
      icon="lock-open-outline"
      size="small"
      onPress={() => requirePro('runArt')}
    />
  );

  return (
    <>
      {stage}
      <Screen header={<StackHeader title="Run art" />} footer={footer}>
        <Row flex={1} align="stretch" style={styles.preview}>
          <FittedFrame aspectRatio={ART_CANVAS.width / ART_CANVAS.height}>
            {({ width }) => <ArtPreview {...draft} width={width} />}
          </FittedFrame>
          <AccentPicker {...draft} />
        </Row>
        <View style={styles.tabs}>
          <SegmentedControl
            accessibilityLabel="What to change"
            segments={PANEL_SEGMENTS}
            value={panelName}
            onChange={setPanelName}
          />
        </View>
        <Column justify="center" style={styles.panel}>
          <Panel {...draft} />
        </Column>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  // The left padding balances the accent picker, so that the art is centred.
  preview: { paddingLeft: MIN_TOUCH_SIZE + 8, paddingRight: 8 },
  tabs: { paddingHorizontal: gutters.list, paddingTop: 4 },
  panel: { minHeight: 136 },
});
