import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MatchResults } from '@/components/photos/MatchResults';
import { NoMatches } from '@/components/photos/NoMatches';
import { PhotoRowSkeletons } from '@/components/photos/PhotoRow';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useEvent } from '@/lib/events/queries';
import { useBibMatches } from '@/lib/photos/queries';

export default function BibResultsScreen(): ReactNode {
  const { id, bib } = useLocalSearchParams<{ id: string; bib: string }>();
  const eventQuery = useEvent(id);
  const matchQuery = useBibMatches(id, bib);
  const event = eventQuery.data;
  const matches = matchQuery.data;
  const title = `Bib ${bib}`;

  if (!event || !matches) {
    return (
      <FallbackScreen
        title={title}
        query={event ? matchQuery : eventQuery}
        skeleton={<PhotoRowSkeletons />}
      />
    );
  }
  if (matches.length > 0) {
    return (
      <MatchResults title={title} event={event} bib={bib} matches={matches} query={matchQuery} />
    );
  }
  return (
    <Screen header={<StackHeader title={title} subtitle={event.name} />}>
      <ScrollContent onRefresh={matchQuery.refetch}>
        <NoMatches
          eventId={id}
          bib={bib}
          message={`We haven't seen bib ${bib} at this race so far. If it was covered, a selfie can still find you.`}
        >
          <Button
            label="Search by selfie"
            icon="scan-outline"
            variant="outlined"
            onPress={() => router.replace(`/events/${id}/selfie`)}
          />
        </NoMatches>
      </ScrollContent>
    </Screen>
  );
}
