import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/contexts/AccountContext';
import type { TetherSetup } from '@/lib/database/schema/tether';
import { showErrorBanner } from '@/lib/feedback/banners';
import { formatCount } from '@/lib/format/counts';
import { useTetherState } from '@/lib/tether/hooks';
import type { ExistingGroup } from '@/lib/tether/tether-state';
import { useAddPhotos } from '@/lib/uploads/use-add-photos';

interface ExistingFramesRowProps {
  group: ExistingGroup;
  frameCount: number;
  eventName: string;
}

const GROUPS: ExistingGroup[] = ['betweenSessions', 'earlier'];

const GROUP_DESCRIPTIONS: Record<ExistingGroup, string> = {
  betweenSessions: 'shot between sessions',
  earlier: 'already on the card',
};

function ExistingFramesRow({ group, frameCount, eventName }: ExistingFramesRowProps): ReactNode {
  const { tether } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatCount(frameCount, 'photo');

  function includeFrames(): void {
    setIsConfirming(false);
    tether.includeExistingFrames(group).catch(showErrorBanner);
  }

  return (
    <>
      <ListRow
        icon="albums-outline"
        title={`${countText} ${GROUP_DESCRIPTIONS[group]}`}
        subtitle="Not on sale unless you add them"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Add ${countText}?`}
          message={`Every JPEG ${GROUP_DESCRIPTIONS[group]} goes on sale in ${eventName}. To pick only some, use Add from files.`}
          confirmLabel="Put on sale"
          onConfirm={includeFrames}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The photos that a session does not upload unless asked. */
export function MorePhotosSection({ setup }: { setup: TetherSetup }): ReactNode {
  const { status, camera } = useTetherState();
  const addPhotos = useAddPhotos(setup.eventId);
  const connectedCamera = status === 'connected' ? camera : null;
  return (
    <Section title="More photos" variant="overline">
      <RowGroup>
        {connectedCamera?.isReadingCard && (
          <ListRow
            icon="sync"
            title="Checking the card"
            subtitle="Keep shooting. New shots go first."
          />
        )}
        {GROUPS.map((group) => {
          const frameCount = connectedCamera?.existingFrameCounts[group] ?? 0;
          return (
            frameCount > 0 && (
              <ExistingFramesRow
                key={group}
                group={group}
                frameCount={frameCount}
                eventName={setup.eventName}
              />
            )
          );
        })}
        <ListRow
          icon="folder-open-outline"
          title="Add from files"
          subtitle={
            camera?.canListCard === false
              ? "This camera can't list its card. Add earlier or missed shots here."
              : 'A memory card, drive or cloud folder'
          }
          onPress={() => addPhotos.mutate('files', { onError: showErrorBanner })}
        />
      </RowGroup>
    </Section>
  );
}
