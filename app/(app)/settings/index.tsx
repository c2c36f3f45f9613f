import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NotificationsSection } from '@/components/notifications/NotificationsSection';
import { ThemeSection, UnitsSection } from '@/components/profile/DisplaySections';
import { RecordingSection } from '@/components/recording/RecordingSection';
import { StackHeader } from '@/components/ui/Headers';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { UploadSizeSection } from '@/components/uploads/UploadSizeSection';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        <UnitsSection />
        <RecordingSection />
        <UploadSizeSection />
        <ThemeSection />
        <NotificationsSection />
        <Section title="Privacy" variant="overline">
          <RowGroup>
            <ListRow
              icon="shield-checkmark-outline"
              title="Your privacy"
              onPress={() => router.navigate('/privacy')}
            />
            <ListRow
              icon="ban-outline"
              title="Blocked people"
              onPress={() => router.navigate('/settings/blocked')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            icon="trash-outline"
            iconColor="danger"
            title="Delete account"
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </RowGroup>
        <Text variant="metadata" color="mutedText" align="center">
          {`Splitframe ${Constants.expoConfig?.version}`}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
