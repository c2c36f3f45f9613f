import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePresets } from '@/lib/presets/queries';
import { useSetting } from '@/lib/settings/use-setting';
import { useIsPro, useProGate } from '@/lib/subscription/pro-gate';

function openPresets(): void {
  router.navigate('/photographer/presets');
}

/** The Style switch. Turning it on leads to the choice of a preset. */
export function StyleRow(): ReactNode {
  const requirePro = useProGate();
  const [stylePresetId, setStylePresetId] = useSetting('stylePresetId');
  const isOn = useIsPro() && stylePresetId !== null;
  const preset = usePresets().data?.find(({ id }) => id === stylePresetId);
  return (
    <RowGroup>
      <SwitchRow
        icon="color-wand"
        iconColor="record"
        title="Style"
        subtitle="Your own preset on every new frame, with Pro"
        isOn={isOn}
        onChange={() => (isOn ? setStylePresetId(null) : requirePro('style', openPresets))}
      />
      {isOn && (
        <ListRow
          title={preset?.name ?? 'Your preset'}
          subtitle="Change preset"
          onPress={openPresets}
        />
      )}
    </RowGroup>
  );
}
