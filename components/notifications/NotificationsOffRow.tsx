import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/RuntimeContext';

export function NotificationsOffRow(): ReactNode {
  const { system } = useServices();
  return (
    <ListRow
      icon="notifications-off-outline"
      iconColor="record"
      title="Notifications are off"
      subtitle="Alerts only reach your inbox here. Open Settings to allow them."
      onPress={system.openSettings}
    />
  );
}
