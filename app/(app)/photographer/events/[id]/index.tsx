import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventFacts } from '@/components/events/EventFacts';
import { EventGallery } from '@/components/photographer/EventGallery';
import { EventStatusBadge } from '@/components/photographer/EventStatusBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { AddPhotosButton } from '@/components/uploads/AddPhotosButton';
import { UploadSummaryCard } from '@/components/uploads/UploadSummaryCard';
import { useEvent, useSetEventStatus } from '@/lib/events/queries';
import { useShareEvent } from '@/lib/events/use-share-event';
import { showErrorBanner } from '@/lib/feedback/banners';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { usePhotographerMode } from '@/lib/profile/mode';

export default function PhotographerEventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  const setStatus = useSetEventStatus(id);
  const shareEvent = useShareEvent();
  usePhotographerMode();
  const event = query.data;
  if (!event)
    return (
      <FallbackScreen query={query} skeleton={<BlockSkeletons heights={[60, 80, 112, 112]} />} />
    );

  const isOwner = event.membership === 'owner';
  const actions = (
    <>
      <IconButton
        icon="people-outline"
        accessibilityLabel="Photographers"
        onPress={() => router.navigate(`/photographer/events/${id}/team`)}
      />
      {event.status !== 'draft' && (
        <IconButton
          icon="share-outline"
          accessibilityLabel="Share event"
          onPress={() => shareEvent(event)}
        />
      )}
      {isOwner && event.status !== 'closed' && (
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit event"
          onPress={() => router.navigate(`/photographer/events/${id}/edit`)}
        />
      )}
    </>
  );
  const footers = {
    draft: isOwner && (
      <Button
        label="Open event"
        icon="eye-outline"
        isBusy={setStatus.isPending}
        onPress={() => setStatus.mutate('open', { onError: showErrorBanner })}
      />
    ),
    open: <AddPhotosButton eventId={id} />,
    closed: null,
  };

  return (
    <Screen header={<StackHeader actions={actions} />} footer={footers[event.status]}>
      <EventGallery event={event}>
        <Column gap={6} style={{ paddingBottom: 6 }}>
          <Text role="heading" variant="screenTitle">
            {event.name}
          </Text>
          <Row gap={10} wraps>
            <EventStatusBadge status={event.status} />
            <IconLine
              icon="location-outline"
              text={`${event.city} · ${formatCalendarDate(event.date, 'medium')}`}
            />
          </Row>
        </Column>
        <Card>
          <EventFacts event={event} />
        </Card>
        <UploadSummaryCard eventId={id} />
      </EventGallery>
    </Screen>
  );
}
