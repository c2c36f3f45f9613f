import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import {
  useNotificationPreference,
  useNotificationPreferences,
  type NotificationPreferences,
} from '@/lib/notifications/preferences';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '@/lib/notifications/push';
import { NotificationsOffRow } from './NotificationsOffRow';

interface PreferenceRowProps {
  type: keyof NotificationPreferences;
  icon: IconName;
  title: string;
  preferences: NotificationPreferences;
}

function PreferenceRow({ type, preferences, ...content }: PreferenceRowProps): ReactNode {
  const { isOn, toggleValue } = useNotificationPreference(preferences, type);
  return <SwitchRow {...content} isOn={isOn} onChange={toggleValue} />;
}

export function NotificationsSection(): ReactNode {
  const isPhotographer = useUser().roles.includes('photographer');
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { data: preferences, isFetching, refetch } = useNotificationPreferences();
  return (
    <Section title="Notifications" variant="overline">
      {preferences && (
        <RowGroup>
          {permission === 'denied' && <NotificationsOffRow />}
          {permission === 'undetermined' && (
            <ListRow
              icon="notifications-outline"
              title="Allow notifications"
              subtitle="Until you do, they only reach your inbox"
              onPress={requestPermission}
            />
          )}
          <PreferenceRow
            type="bibAlert"
            icon="images-outline"
            title="Photos of my bib"
            preferences={preferences}
          />
          <PreferenceRow
            type="follow"
            icon="person-add-outline"
            title="New followers"
            preferences={preferences}
          />
          <PreferenceRow
            type="comment"
            icon="chatbubble-outline"
            title="Comments on my posts"
            preferences={preferences}
          />
          {isPhotographer && (
            <PreferenceRow
              type="sale"
              icon="cash-outline"
              title="Photo sales"
              preferences={preferences}
            />
          )}
        </RowGroup>
      )}
      {!preferences && isFetching && <Skeleton height={184} borderRadius={radii.card} />}
      {!preferences && !isFetching && (
        <Notice
          icon="cloud-offline-outline"
          color="secondaryText"
          message="Couldn't load your notification settings."
          action={<Button label="Retry" variant="text" size="small" onPress={refetch} />}
        />
      )}
    </Section>
  );
}
