import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createTint, type ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import type { LiveStatus } from '@/lib/recording/recorder-state';

export const STATUS_APPEARANCES: Record<
  LiveStatus | 'finished',
  { label: string; icon: IconName; color: ColorName }
> = {
  countdown: { label: 'Get ready', icon: 'timer-outline', color: 'accent' },
  waitingForGps: { label: 'Waiting for GPS', icon: 'locate', color: 'distance' },
  recording: { label: 'Recording', icon: 'radio-button-on', color: 'accent' },
  weakSignal: { label: 'Weak GPS signal', icon: 'warning', color: 'pace' },
  autopaused: { label: 'Auto-paused', icon: 'pause-circle', color: 'record' },
  paused: { label: 'Paused', icon: 'pause-circle', color: 'record' },
  interrupted: { label: 'Interrupted', icon: 'alert-circle', color: 'record' },
  finished: { label: 'Finished, not saved yet', icon: 'flag', color: 'record' },
};

export function StatusChip({ status }: { status: LiveStatus }): ReactNode {
  const { label, icon, color } = STATUS_APPEARANCES[status];
  useAnnouncement(label);
  return (
    <Row gap={6} style={[styles.chip, createTint(useColors()[color])]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
});
