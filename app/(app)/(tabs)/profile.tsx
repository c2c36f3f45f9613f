import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ModeSection } from '@/components/profile/ModeSection';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { SubscriptionRow } from '@/components/subscription/SubscriptionRow';
import { TabHeader } from '@/components/ui/Headers';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useMode } from '@/lib/profile/mode';

export default function ProfileScreen(): ReactNode {
  const mode = useMode();
  return (
    <Screen header={<TabHeader title="Profile" />}>
      <ScrollContent>
        <ProfileCard />
        <ModeSection />
        <Section title="Account" variant="overline">
          <RowGroup>
            <SubscriptionRow />
            {mode === 'runner' && (
              <ListRow
                icon="bag-check-outline"
                title="Purchases"
                onPress={() => router.push('/purchases')}
              />
            )}
            {mode === 'runner' && (
              <ListRow
                icon="notifications-outline"
                title="Bib alerts"
                onPress={() => router.push('/alerts')}
              />
            )}
            <ListRow
              icon="settings-outline"
              title="Settings"
              onPress={() => router.push('/settings')}
            />
            <SignOutRow />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
