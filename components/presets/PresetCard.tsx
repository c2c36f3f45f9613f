import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { RowGroup } from '@/components/ui/RowGroup';
import { radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { formatCount } from '@/lib/format/counts';
import type { Preset } from '@/lib/presets/queries';
import { useSetting } from '@/lib/settings/use-setting';

const THUMBNAIL_SIZE = 84;

export function PresetCard({
  preset: { id, name, preview, ignoredSettings },
}: {
  preset: Preset;
}): ReactNode {
  const [stylePresetId] = useSetting('stylePresetId');
  const isInUse = id === stylePresetId;
  const coverage =
    ignoredSettings.length > 0
      ? `${formatCount(ignoredSettings.length, 'setting')} left out`
      : 'Every setting applies';
  const thumbnailStyle = {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.input,
    backgroundColor: useColors().card,
  };
  return (
    <RowGroup>
      <ListRow
        leading={
          preview ? (
            <RemoteImage url={preview.afterUrl} contentPosition="top" style={thumbnailStyle} />
          ) : (
            <IconTile icon="color-wand" size={52} />
          )
        }
        title={name}
        subtitle={isInUse ? `In use · ${coverage}` : coverage}
        trailing={isInUse ? <Icon name="checkmark-circle" size={24} color="accent" /> : undefined}
        onPress={() => router.navigate(`/photographer/presets/${id}`)}
      />
    </RowGroup>
  );
}
