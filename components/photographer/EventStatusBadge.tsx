import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { RaceEvent } from '@/lib/events/queries';

const STATUS_BADGES: Record<RaceEvent['status'], BadgeProps> = {
  draft: { label: 'Draft', icon: 'eye-off', color: 'record' },
  open: { label: 'Open', icon: 'radio-button-on', color: 'accent' },
  closed: { label: 'Closed', icon: 'lock-closed', color: 'secondaryText' },
};

export function EventStatusBadge({ status }: Pick<RaceEvent, 'status'>): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}
