import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ModeSection } from '@/components/profile/ModeSection';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { TotalsCard } from '@/components/profile/TotalsCard';
import { RecordTiles } from '@/components/runs/RecordTiles';
import { SubscriptionRow } from '@/components/subscription/SubscriptionRow';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useMode } from '@/lib/profile/mode';

export default function ProfileScreen(): ReactNode {
  const mode = useMode();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      accessibilityLabel="Settings"
      onPress={() => router.navigate('/settings')}
    />
  );
  return (
    <Screen header={<TabHeader title="Profile" actions={settingsButton} />}>
      <ScrollContent>
        <ProfileCard />
        <ModeSection />
        {mode === 'runner' && <TotalsCard />}
        {mode === 'runner' && <RecordTiles />}
        <Section title="Account" variant="overline">
          <RowGroup>
            <SubscriptionRow />
            {mode === 'runner' && (
              <ListRow
                icon="bag-check-outline"
                title="Purchases"
                onPress={() => router.navigate('/purchases')}
              />
            )}
            {mode === 'runner' && (
              <ListRow
                icon="notifications-outline"
                title="Bib alerts"
                onPress={() => router.navigate('/alerts')}
              />
            )}
            <SignOutRow />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
