import type { ReactNode } from 'react';
import { StyleRow } from '@/components/presets/StyleRow';
import { Column } from '@/components/ui/Flex';
import { TabHeader } from '@/components/ui/Headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { UploadSizeSection } from '@/components/uploads/UploadSizeSection';
import { gaps } from '@/constants/layout';
import type { TetherSetup } from '@/lib/database/schema/tether';
import { useTetherState } from '@/lib/tether/hooks';
import { getConnectionMode } from '@/lib/tether/setup-form';
import { useQueueConditions, useUploadCounts } from '@/lib/uploads/queries';
import { countAllUploads } from '@/lib/uploads/upload-rows';
import { CameraAlerts } from './CameraAlerts';
import { ConnectionRow } from './ConnectionRow';
import { EndSessionButton } from './EndSessionButton';
import { LinkDiagram } from './LinkDiagram';
import { MorePhotosSection } from './MorePhotosSection';
import { QueueAlerts } from './QueueAlerts';
import { SessionCounters } from './SessionCounters';
import { SetupSteps } from './SetupSteps';
import { ShotStrip } from './ShotStrip';

export function SessionScreen({ setup }: { setup: TetherSetup }): ReactNode {
  const { status, camera } = useTetherState();
  const { pausedEventId } = useQueueConditions();
  const counts = useUploadCounts(setup.eventId).data;
  const hasShots = counts !== undefined && countAllUploads(counts) > 0;
  const hasBegun = camera !== null || hasShots;
  const mode = getConnectionMode(setup);

  return (
    <Screen
      header={
        <TabHeader
          title="Tether"
          subtitle={setup.eventName}
          actions={<EndSessionButton hasBegun={hasBegun} />}
        />
      }
    >
      <ScrollContent>
        <Column gap={gaps.row}>
          <HeroCard gap={hasBegun ? 8 : gaps.section}>
            <ConnectionRow mode={mode} />
            {counts && hasBegun ? (
              <SessionCounters counts={counts} isPaused={pausedEventId !== null} />
            ) : (
              <LinkDiagram
                link={setup.link}
                state={status === 'blocked' ? 'blocked' : 'searching'}
              />
            )}
          </HeroCard>
          {counts && <QueueAlerts setup={setup} counts={counts} />}
          <CameraAlerts setup={setup} />
        </Column>
        {(hasShots || status === 'connected') && <ShotStrip eventId={setup.eventId} />}
        {!camera && (
          <Section title="Check your set-up" variant="overline">
            <SetupSteps brand={setup.brand} mode={mode} />
          </Section>
        )}
        <StyleRow />
        <MorePhotosSection setup={setup} />
        <UploadSizeSection />
      </ScrollContent>
    </Screen>
  );
}
