import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ArtEditor } from '@/components/art/ArtEditor';
import { StartRunButton } from '@/components/recording/StartRunButton';
import { RunPickerList } from '@/components/runs/RunPickerList';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { ThemeContext } from '@/contexts/ThemeContext';
import { parsePhotoParams, type PhotoParams } from '@/lib/art/backgrounds';
import { useRun } from '@/lib/runs/queries';
import type { LocalImage } from '@/lib/services/files';

function RunArt({ runId, photo }: { runId: string; photo: LocalImage | null }): ReactNode {
  const runQuery = useRun(runId);
  return runQuery.data ? (
    <ArtEditor run={runQuery.data} initialPhoto={photo} />
  ) : (
    <FallbackScreen
      title="Run art"
      query={runQuery}
      skeleton={<BlockSkeletons heights={[380, 52, 110]} />}
    />
  );
}

export default function NewArtScreen(): ReactNode {
  const { runId, ...photoParams } = useLocalSearchParams<PhotoParams & { runId?: string }>();
  return (
    <ThemeContext value="dark">
      {/* On iOS, dragging the photo must not swipe back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {runId ? (
        <RunArt runId={runId} photo={parsePhotoParams(photoParams)} />
      ) : (
        <Screen
          header={<StackHeader title="Choose a run" subtitle="Its route and time go on your art" />}
        >
          <RunPickerList
            emptyMessage="Record a run, then turn it into art."
            emptyAction={<StartRunButton label="Start run" />}
            onSelect={(id) => router.setParams({ runId: id })}
          />
        </Screen>
      )}
    </ThemeContext>
  );
}
