import type { ReactNode } from 'react';
import type { RaceEvent } from '@/lib/events/queries';
import type { PhotoMatch } from '@/lib/photos/queries';
import { PhotoViewer } from './PhotoViewer';
import { RemovalRequestButton } from './RemovalRequestButton';

interface MatchViewerProps {
  event: RaceEvent;
  matches: PhotoMatch[];
  initialIndex: number;
  onClose: () => void;
}

export function MatchViewer({
  event,
  matches,
  initialIndex,
  onClose,
}: MatchViewerProps): ReactNode {
  return (
    <PhotoViewer
      photos={matches}
      initialIndex={initialIndex}
      timeZone={event.timeZone}
      renderHeaderAction={(match) => <RemovalRequestButton match={match} onRequested={onClose} />}
      onClose={onClose}
    />
  );
}
