import type { ReactNode } from 'react';
import { ThemeSection, UnitsSection } from '@/components/profile/DisplaySections';
import { RecordingSection } from '@/components/recording/RecordingSection';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { UploadSizeSection } from '@/components/uploads/UploadSizeSection';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        <UnitsSection />
        <RecordingSection />
        <UploadSizeSection />
        <ThemeSection />
      </ScrollContent>
    </Screen>
  );
}
