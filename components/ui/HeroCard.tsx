import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, heroTones, type HeroTone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';

const LANE_RADII = [70, 100, 130, 160];

interface HeroCardProps {
  gap?: number;
  tone?: HeroTone;
  children: ReactNode;
}

/** The dark card that leads a screen. Its content uses the dark theme. */
export function HeroCard({ gap, tone = 'green', children }: HeroCardProps): ReactNode {
  const { start, end, highlight } = heroTones[tone];
  const borderColor = applyOpacity(highlight, 0.14);
  return (
    <LinearGradient
      colors={[start, end]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1.6 }}
      style={[styles.card, { gap }]}
    >
      {LANE_RADII.map((radius) => (
        <View
          key={radius}
          style={[styles.lane, { width: 2 * radius, top: -radius, right: -radius, borderColor }]}
        />
      ))}
      <ThemeContext value="dark">{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.panel, overflow: 'hidden' },
  lane: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
});
