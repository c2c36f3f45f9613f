import { clamp } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { applyOpacity, fixedColors } from '@/constants/colors';
import { FADE_DURATION_MS, gutters } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { RaceEvent } from '@/lib/events/queries';
import { useShareEvent } from '@/lib/events/use-share-event';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { EventCover } from './EventCover';

const { darkestGreen } = fixedColors;

/** The title, the facts and both search buttons, for which a small phone shows less of the cover. */
const CONTENT_HEIGHT = 560;
const MIN_COVER_HEIGHT = 110;
const MAX_COVER_HEIGHT = 150;

/** The text has a scrim of its own, so a title of any height stays legible on a bright cover. */
const TEXT_SCRIM_COLORS = [
  applyOpacity(darkestGreen, 0.55),
  applyOpacity(darkestGreen, 0.92),
] as const;
const COVER_SCRIM_COLORS = [
  TEXT_SCRIM_COLORS[0],
  applyOpacity(darkestGreen, 0),
  TEXT_SCRIM_COLORS[0],
] as const;

export function EventHero({ event }: { event: RaceEvent }): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const coverHeight = clamp(
    useWindowDimensions().height - CONTENT_HEIGHT,
    MIN_COVER_HEIGHT,
    MAX_COVER_HEIGHT,
  );
  return (
    <ThemeContext value="dark">
      <View>
        <EventCover coverUrl={event.coverUrl} />
        <LinearGradient colors={COVER_SCRIM_COLORS} style={{ height: topInset + coverHeight }} />
        <LinearGradient colors={TEXT_SCRIM_COLORS} style={styles.heroText}>
          <Text role="heading" variant="screenTitle">
            {event.name}
          </Text>
          <Row wraps style={styles.facts}>
            <IconLine
              icon="calendar-outline"
              color="text"
              text={formatCalendarDate(event.date, 'full')}
            />
            <IconLine icon="location-outline" color="text" text={event.city} />
          </Row>
        </LinearGradient>
      </View>
    </ThemeContext>
  );
}

/** Floats over the hero, and turns solid once the page has scrolled, to keep the status bar legible. */
export function EventHeroHeader({
  event,
  isSolid,
}: {
  event: RaceEvent;
  isSolid: boolean;
}): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const shareEvent = useShareEvent();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <Row gap={8} style={[styles.header, { paddingTop: topInset + 8 }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, fadeStyle]} />
      <IconButton
        icon="chevron-back"
        variant="overlay"
        accessibilityLabel="Back"
        onPress={navigateBack}
      />
      <Column flex={1}>
        {isSolid && (
          <ThemeContext value="dark">
            <Text
              variant="header"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            >
              {event.name}
            </Text>
          </ThemeContext>
        )}
      </Column>
      <IconButton
        icon="share-outline"
        variant="overlay"
        accessibilityLabel="Share event"
        onPress={() => shareEvent(event)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heroText: { gap: 6, paddingHorizontal: gutters.header, paddingBottom: 18 },
  facts: { columnGap: 14, rowGap: 4 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: gutters.list,
    paddingBottom: 8,
  },
  headerBackground: { backgroundColor: darkestGreen },
});
