import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { darkColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { LiveProgress, LiveProgressService } from '@/lib/services/live-progress';
import { useDevControls } from '../controls';

const useDisplayedProgress = create<{ progress: LiveProgress | null }>(() => ({ progress: null }));

async function showProgress(progress: LiveProgress | null): Promise<void> {
  useDisplayedProgress.setState({ progress });
}

export const drawnLiveProgress: LiveProgressService = {
  startProgress: showProgress,
  updateProgress: showProgress,
  endProgress: showProgress,
};

/** Draws what a phone shows in the Dynamic Island or its notification. A tap dismisses it. */
export function LiveActivityPill(): ReactNode {
  const { progress } = useDisplayedProgress();
  const isHidden = useDevControls((controls) => controls.isDevUiHidden);
  if (!progress || isHidden) return null;

  const color = progress.needsAttention ? 'record' : 'accent';
  return (
    <ThemeContext value="dark">
      <Touchable aria-label="Live activity" onPress={() => showProgress(null)} style={styles.pill}>
        <Icon name={progress.needsAttention ? 'warning' : 'camera'} size={14} color={color} />
        <Text variant="tabLabel">{progress.statusText}</Text>
        <Text
          variant="label"
          color={color}
        >{`${progress.onSaleCount}/${progress.totalCount}`}</Text>
      </Touchable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 2,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: darkColors.strongBorder,
    backgroundColor: darkColors.page,
  },
});
