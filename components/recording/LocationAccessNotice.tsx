import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { openLocationExplanation, useLocationAccess } from '@/lib/recording/hooks';
import type { LocationProblem } from '@/lib/services/location';

const CAUSES: Record<LocationProblem, string> = {
  denied: 'Location access is off',
  approximate: 'Precise location is off',
  servicesOff: 'Location is off',
};

function ProblemNotice({ problem }: { problem: LocationProblem }): ReactNode {
  const message = `${CAUSES[problem]}, so no distance is being recorded.`;
  useAnnouncement(message);
  return (
    <Notice
      icon="location"
      color="danger"
      message={message}
      action={
        <Button
          label="Fix"
          accessibilityLabel="Fix location access"
          variant="neutral"
          size="small"
          onPress={() => openLocationExplanation(problem)}
        />
      }
    />
  );
}

/** Tells a runner whose location access was withdrawn during the run why no fix arrives. */
export function LocationAccessNotice(): ReactNode {
  const access = useLocationAccess() ?? 'granted';
  return access === 'granted' ? null : <ProblemNotice problem={access} />;
}
