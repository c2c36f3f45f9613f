import { useEffect, type ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FADE_DURATION_MS, FLOATING_SHADOW, gutters, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { dismissBanner, useBannerStore } from '@/lib/feedback/banners';
import { playHaptic } from '@/lib/feedback/haptics';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'accent', durationMs: 3000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
} as const;

/** Draws the current banner. A modal that covers the root's banner renders its own. */
export function CurrentBanner(): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const banner = useBannerStore((state) => state.banner);
  if (!banner) return null;

  const { icon, color } = TONES[banner.tone];
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(FADE_DURATION_MS)}
      style={[styles.banner, { top: topInset + 6 }]}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="bodyStrong">{banner.message}</Text>
    </Animated.View>
  );
}

/** Shows, announces and then dismisses each outcome from `showSuccessBanner` or `showErrorBanner`. */
export function BannerHost(): ReactNode {
  const banner = useBannerStore((state) => state.banner);
  useAnnouncement(banner?.message);

  useEffect(() => {
    if (!banner) return;
    playHaptic(banner.tone);
    const timer = setTimeout(dismissBanner, TONES[banner.tone].durationMs);
    return () => clearTimeout(timer);
  }, [banner]);

  return <CurrentBanner />;
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: gutters.list,
    right: gutters.list,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
