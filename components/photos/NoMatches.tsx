import type { ReactNode } from 'react';
import { AlertMeCard } from '@/components/alerts/AlertMeCard';
import { EmptyState } from '@/components/ui/EmptyState';

interface NoMatchesProps {
  eventId: string;
  bib: string | null;
  message: string;
  /** Another way to search. */
  children: ReactNode;
}

export function NoMatches({ eventId, bib, message, children }: NoMatchesProps): ReactNode {
  return (
    <EmptyState icon="images-outline" title="No photos yet — turn on alerts" message={message}>
      <AlertMeCard eventId={eventId} bib={bib} />
      {children}
    </EmptyState>
  );
}
