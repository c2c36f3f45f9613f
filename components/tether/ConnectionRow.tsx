import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { fixedColors, type ColorName } from '@/constants/colors';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { useTetherState } from '@/lib/tether/hooks';
import type { ConnectionMode } from '@/lib/tether/setup-form';
import type { TetherState } from '@/lib/tether/tether-state';
import { MODE_NAMES } from './camera-guides';

const LOW_BATTERY_PERCENT = 20;
const FULL_BATTERY_PERCENT = 70;

const STATUS_APPEARANCES: Record<
  TetherState['status'],
  { label: string; icon: IconName; color: ColorName }
> = {
  idle: { label: 'Not connected', icon: 'camera-outline', color: 'text' },
  searching: { label: 'Looking for your camera', icon: 'search', color: 'text' },
  pairing: { label: 'Pairing', icon: 'key', color: 'text' },
  connected: { label: 'Connected', icon: 'camera', color: 'accent' },
  disconnected: { label: 'Disconnected', icon: 'unlink', color: 'record' },
  blocked: { label: 'Not connected', icon: 'lock-closed', color: 'record' },
};

function BatteryLevel({ percent }: { percent: number }): ReactNode {
  const isLow = percent <= LOW_BATTERY_PERCENT;
  const chargedIcon = percent >= FULL_BATTERY_PERCENT ? 'battery-full' : 'battery-half';
  const color = isLow ? 'record' : 'text';
  return (
    <Column align="center" accessible aria-label={`Camera battery ${percent}%`}>
      <Icon name={isLow ? 'battery-dead' : chargedIcon} size={22} color={color} />
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      >{`${percent}%`}</Text>
    </Column>
  );
}

export function ConnectionRow({ mode }: { mode: ConnectionMode }): ReactNode {
  const { status, camera } = useTetherState();
  const { label, icon, color } = STATUS_APPEARANCES[status];
  const batteryPercent = status === 'connected' ? (camera?.batteryPercent ?? null) : null;
  useAnnouncement(label);
  return (
    <Row gap={12}>
      <IconTile icon={icon} color={color} size={44} />
      <Column flex={1} gap={2}>
        <Text variant="header">{camera?.model ?? label}</Text>
        <Text variant="caption" color={color === 'record' ? color : 'secondaryText'}>
          {camera ? `${label} · ${MODE_NAMES[mode]}` : MODE_NAMES[mode]}
        </Text>
      </Column>
      {batteryPercent !== null && <BatteryLevel percent={batteryPercent} />}
      {status !== 'connected' && status !== 'blocked' && (
        <ActivityIndicator color={fixedColors.brightGreen} aria-hidden />
      )}
    </Row>
  );
}
