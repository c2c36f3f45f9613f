import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { PresetDetails } from '@/components/presets/PresetDetails';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useDeletePreset, usePresets } from '@/lib/presets/queries';
import { useSetting } from '@/lib/settings/use-setting';
import { useIsPro } from '@/lib/subscription/pro-gate';

export default function PresetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePresets();
  const deletePreset = useDeletePreset(id);
  const [stylePresetId, setStylePresetId] = useSetting('stylePresetId');
  const [isConfirming, setIsConfirming] = useState(false);
  const preset = query.data?.find((item) => item.id === id);
  const isUnavailable = !useIsPro() || (query.isSuccess && !preset);

  useEffect(() => {
    if (isUnavailable) router.dismissTo('/photographer/presets');
  }, [isUnavailable]);

  if (!preset)
    return (
      <FallbackScreen
        title="Preset"
        query={query}
        skeleton={<BlockSkeletons heights={[300, 60]} />}
      />
    );

  function selectPreset(): void {
    setStylePresetId(id);
    router.dismissTo('/tether');
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Preset"
          actions={
            <IconButton
              icon="trash-outline"
              accessibilityLabel="Delete preset"
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      }
      footer={
        stylePresetId === id ? (
          <Button
            label="Stop using this preset"
            variant="outlined"
            onPress={() => setStylePresetId(null)}
          />
        ) : (
          <Button label="Use on camera photos" icon="color-wand" onPress={selectPreset} />
        )
      }
    >
      <ScrollContent gap={14}>
        <PresetDetails preset={preset} />
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this preset?"
          message="Photos that already have its look keep it."
          confirmLabel="Delete"
          isDestructive
          mutation={deletePreset}
          onConfirm={deletePreset.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
