import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MatchResults } from '@/components/photos/MatchResults';
import { NoMatches } from '@/components/photos/NoMatches';
import { PhotoRowSkeletons } from '@/components/photos/PhotoRow';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useEvent } from '@/lib/events/queries';
import { useSelfieMatches } from '@/lib/photos/queries';

export default function SelfieResultsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const eventQuery = useEvent(id);
  const event = eventQuery.data;
  const matches = useSelfieMatches(id);
  const title = 'Selfie search';

  if (!matches) return <Redirect href={`/events/${id}`} />;
  if (!event)
    return <FallbackScreen title={title} query={eventQuery} skeleton={<PhotoRowSkeletons />} />;

  const notice = <Notice icon="shield-checkmark" message="Your selfie has been discarded." />;
  if (matches.length > 0) {
    return (
      <MatchResults title={title} event={event} bib={null} matches={matches} notice={notice} />
    );
  }
  return (
    <Screen header={<StackHeader title={title} subtitle={event.name} />}>
      <ScrollContent gap={0}>
        {notice}
        <NoMatches
          eventId={id}
          bib={null}
          message="We didn't find your face at this race so far. Good light and no sunglasses help."
        >
          <Button
            label="Try another selfie"
            icon="scan-outline"
            variant="outlined"
            onPress={() => router.replace(`/events/${id}/selfie`)}
          />
        </NoMatches>
      </ScrollContent>
    </Screen>
  );
}
