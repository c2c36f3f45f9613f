import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EventFacts } from '@/components/events/EventFacts';
import { EventHero, EventHeroHeader } from '@/components/events/EventHero';
import { PhotoSearchForm } from '@/components/events/PhotoSearchForm';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { gutters } from '@/constants/layout';
import { useEvent } from '@/lib/events/queries';

const SOLID_HEADER_OFFSET = 80;

export default function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const event = query.data;
  if (!event)
    return (
      <FallbackScreen
        query={query}
        skeleton={<BlockSkeletons heights={[170, 48, 140, 54, 54]} />}
      />
    );

  return (
    <Screen isFullBleed>
      <EventHeroHeader event={event} isSolid={isHeaderSolid} />
      <ScrollContent
        gutter={0}
        topPadding={0}
        gap={16}
        onRefresh={query.refetch}
        onScroll={(offsetY) => setIsHeaderSolid(offsetY > SOLID_HEADER_OFFSET)}
      >
        <EventHero event={event} />
        <OfflineBanner />
        <Column gap={16} style={{ paddingHorizontal: gutters.list }}>
          <EventFacts event={event} />
          {event.photoCount === 0 && event.status === 'open' && (
            <Notice
              icon="time"
              message="No photos yet. Turn on “Alert me” and we'll tell you when yours arrive."
            />
          )}
          <PhotoSearchForm eventId={event.id} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
