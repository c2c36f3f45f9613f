import { useState, type ReactNode } from 'react';
import { NotificationsOffRow } from '@/components/notifications/NotificationsOffRow';
import { SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAlerts } from '@/lib/alerts/queries';
import { useNotificationPermission } from '@/lib/notifications/push';
import { AlertSwitch } from './AlertSwitch';
import { NewAlertSheet } from './NewAlertSheet';

/** "Alert me" for `bib`. Without one, it shows the event's latest alert or asks for a bib. */
export function AlertMeCard({ eventId, bib }: { eventId: string; bib: string | null }): ReactNode {
  const [isAskingForBib, setIsAskingForBib] = useState(false);
  const permission = useNotificationPermission();
  const alerts = useAlerts(eventId).data ?? [];
  const alertBib = bib ?? alerts[0]?.bib;
  const alert = alerts.find((candidate) => candidate.bib === alertBib);

  return (
    <>
      <RowGroup>
        {alertBib ? (
          <AlertSwitch
            eventId={eventId}
            bib={alertBib}
            alert={alert}
            title="Alert me"
            subtitle={`When new photos of bib ${alertBib} arrive`}
          />
        ) : (
          <SwitchRow
            icon="notifications-outline"
            title="Alert me"
            subtitle="When new photos of my bib arrive"
            isOn={false}
            onChange={() => setIsAskingForBib(true)}
          />
        )}
        {alert?.isActive && permission === 'denied' && <NotificationsOffRow />}
      </RowGroup>
      {isAskingForBib && (
        <NewAlertSheet eventId={eventId} onClose={() => setIsAskingForBib(false)} />
      )}
    </>
  );
}
