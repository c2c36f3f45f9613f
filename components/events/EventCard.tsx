import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconLine } from '@/components/ui/IconLine';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { gaps, radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { RaceEvent } from '@/lib/events/queries';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatCount } from '@/lib/format/counts';
import { EventCover } from './EventCover';

export const COVER_ASPECT_RATIO = 16 / 9;

function DateBadge({ date }: { date: string }): ReactNode {
  return (
    <ThemeContext value="light">
      <Column align="center" style={styles.dateBadge} aria-hidden>
        <Text variant="overline" color="accent" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {formatCalendarDate(date, 'month')}
        </Text>
        <Text variant="section" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {formatCalendarDate(date, 'day')}
        </Text>
      </Column>
    </ThemeContext>
  );
}

interface EventCardProps {
  event: RaceEvent;
  footer?: ReactNode;
  onPress: () => void;
}

export function EventCard({ event, footer, onPress }: EventCardProps): ReactNode {
  const photoCountText =
    event.photoCount > 0 ? formatCount(event.photoCount, 'photo') : 'No photos yet';
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.cover}>
        <EventCover coverUrl={event.coverUrl} />
        <DateBadge date={event.date} />
        <PhotoLabel icon="images" text={photoCountText} style={styles.photoCount} />
      </View>
      <Column gap={4} style={styles.details}>
        <Text variant="section" numberOfLines={2}>
          {event.name}
        </Text>
        <IconLine
          icon="location-outline"
          text={`${event.city} · ${formatCalendarDate(event.date, 'medium')}`}
        />
        {footer}
      </Column>
    </Card>
  );
}

export function EventCardSkeletons(): ReactNode {
  return (
    <Column gap={gaps.row}>
      {[0, 1].map((index) => (
        <Card key={index} style={styles.card}>
          <Skeleton aspectRatio={COVER_ASPECT_RATIO} borderRadius={0} />
          <Column gap={10} style={styles.details}>
            <Skeleton width="70%" height={20} />
            <Skeleton width="45%" height={14} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  dateBadge: {
    position: 'absolute',
    top: 12,
    left: 12,
    minWidth: 48,
    paddingHorizontal: 8,
    paddingTop: 6,
    paddingBottom: 3,
    borderRadius: radii.input,
    backgroundColor: fixedColors.white,
  },
  photoCount: { position: 'absolute', right: 12, bottom: 12 },
  details: { padding: 14 },
});
