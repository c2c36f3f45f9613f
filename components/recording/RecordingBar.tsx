import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { FLOATING_SHADOW, TAB_BAR } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useUser } from '@/contexts/AccountContext';
import { BottomInsetContext, useBottomInset } from '@/contexts/BottomInsetContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { openRecordScreen, useRecorderState, useRecorderStatus } from '@/lib/recording/hooks';
import { getLiveStatus } from '@/lib/recording/recorder-state';
import { formatDistance, formatDuration, joinMeasure } from '@/lib/runs/format';
import { useClockTime } from '@/lib/runs/use-clock-time';
import { STATUS_APPEARANCES } from './StatusChip';

const BAR_HEIGHT = 56;
const BAR_MARGIN = 8;
const CLOCK_INTERVAL_MS = 500;

function BarText({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <Column flex={1}>
      <Text
        variant="metadata"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      >
        {subtitle}
      </Text>
      <Text variant="price" numberOfLines={1} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        {title}
      </Text>
    </Column>
  );
}

function RecordingBar({ bottom }: { bottom: number }): ReactNode {
  const { units } = useUser();
  const state = useRecorderState();
  const nowMs = useClockTime(CLOCK_INTERVAL_MS);
  if (state.status === 'idle') return null;

  const isFinished = state.status === 'finished';
  const { label, icon, color } =
    STATUS_APPEARANCES[isFinished ? 'finished' : getLiveStatus(state, nowMs)];
  const { distanceM, durationS } = isFinished ? state.run : state.tracker.getProgress(nowMs);
  const time = formatDuration(isFinished ? durationS : Math.floor(durationS));
  const totals = `${time} · ${joinMeasure(formatDistance(distanceM, units))}`;
  return (
    <ThemeContext value="dark">
      <Touchable
        aria-label={`${label}. Open your run`}
        aria-valuetext={totals}
        onPress={openRecordScreen}
        style={[styles.bar, { bottom }]}
      >
        <Icon name={icon} size={22} color={color} />
        <BarText title={totals} subtitle={label} />
        <Icon name="chevron-forward" />
      </Touchable>
    </ThemeContext>
  );
}

/** While a run is in progress or unsaved, floats a bar that leads back to it over `children`. */
export function RecordingBarHost({ children }: { children: ReactNode }): ReactNode {
  const hasBar = useRecorderStatus() !== 'idle';
  const bottomInset = useBottomInset();
  return (
    <BottomInsetContext value={bottomInset + (hasBar ? BAR_MARGIN + BAR_HEIGHT : 0)}>
      {children}
      {hasBar && <RecordingBar bottom={bottomInset + BAR_MARGIN} />}
    </BottomInsetContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    borderRadius: TAB_BAR.radius,
    backgroundColor: fixedColors.darkGreen,
    boxShadow: FLOATING_SHADOW,
  },
});
