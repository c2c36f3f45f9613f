import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PresetCard } from '@/components/presets/PresetCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useImportPreset, usePresets } from '@/lib/presets/queries';
import { useIsPro, useProGate } from '@/lib/subscription/pro-gate';

export default function PresetsScreen(): ReactNode {
  const query = usePresets();
  const importPreset = useImportPreset();
  const requirePro = useProGate();
  const header = <StackHeader title="Presets" />;

  if (!useIsPro()) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="color-wand"
            color="record"
            title="Your look on every frame"
            message="With Pro, your Lightroom presets and LUTs are applied to photos as they leave the camera."
          >
            <Button label="Unlock Style" icon="star" onPress={() => requirePro('style')} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  function startImport(): void {
    importPreset.mutate(undefined, {
      onSuccess: (preset) => preset && router.navigate(`/photographer/presets/${preset.id}`),
    });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={importPreset.error} />
          <Button
            label="Import a preset"
            icon="add"
            isBusy={importPreset.isPending}
            onPress={startImport}
          />
        </>
      }
    >
      <List
        data={query.data}
        keyExtractor={(preset) => preset.id}
        renderItem={({ item }) => <PresetCard preset={item} />}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <QueryState query={query} skeleton={<BlockSkeletons heights={[108, 108]} />}>
            {() => (
              <EmptyState
                icon="color-wand"
                title="No presets yet"
                message="Import a Lightroom preset (.xmp or .lrtemplate) or a .cube LUT from your files."
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
