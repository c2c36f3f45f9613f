import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/ListRow';
import { useEnableAlert, usePauseAlert, type BibAlert } from '@/lib/alerts/queries';
import { showErrorBanner } from '@/lib/feedback/banners';

interface AlertSwitchProps {
  eventId: string;
  bib: string;
  /** The stored alert for `bib`, if there is one. */
  alert?: BibAlert;
  title: string;
  subtitle: string;
}

export function AlertSwitch({ eventId, bib, alert, title, subtitle }: AlertSwitchProps): ReactNode {
  const enableAlert = useEnableAlert();
  const pauseAlert = usePauseAlert();
  const isSaving = enableAlert.isPending || pauseAlert.isPending;
  const isOn = isSaving ? enableAlert.isPending : Boolean(alert?.isActive);

  function toggleAlert(): void {
    if (alert?.isActive) pauseAlert.mutate(alert.id, { onError: showErrorBanner });
    else enableAlert.mutate({ eventId, bib }, { onError: showErrorBanner });
  }

  return (
    <SwitchRow
      icon={isOn ? 'notifications' : 'notifications-outline'}
      title={title}
      subtitle={subtitle}
      isOn={isOn}
      isDisabled={isSaving}
      onChange={toggleAlert}
    />
  );
}
