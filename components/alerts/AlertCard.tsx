import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDeleteAlert, type BibAlert } from '@/lib/alerts/queries';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { AlertSwitch } from './AlertSwitch';

export function AlertCard({ alert }: { alert: BibAlert }): ReactNode {
  const { eventId, eventName, bib } = alert;
  const deleteAlert = useDeleteAlert();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <RowGroup>
        <AlertSwitch
          eventId={eventId}
          bib={bib}
          alert={alert}
          title={`Bib ${bib}`}
          subtitle={`${eventName}\n${formatCalendarDate(alert.eventDate, 'medium')}`}
        />
        <Row justify="space-between" style={{ paddingRight: 12 }}>
          <Button
            label="See photos"
            icon="images-outline"
            variant="text"
            size="small"
            onPress={() => router.navigate(`/events/${eventId}/results?bib=${bib}`)}
          />
          <IconButton
            icon="trash-outline"
            variant="plain"
            accessibilityLabel={`Delete the alert for bib ${bib}`}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this alert?"
          message={`We'll stop telling you about photos of bib ${bib} at ${eventName}.`}
          confirmLabel="Delete alert"
          isDestructive
          mutation={deleteAlert}
          onConfirm={() => deleteAlert.mutate(alert.id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
