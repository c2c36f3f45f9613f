import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { useUser } from '@/contexts/AccountContext';
import type { Schemas } from '@/lib/api/types';
import { showErrorBanner } from '@/lib/feedback/banners';
import { useUpdateUser } from '@/lib/profile/queries';
import type { Settings } from '@/lib/settings/settings-store';
import { useSetting } from '@/lib/settings/use-setting';

const UNIT_SEGMENTS: Segment<Schemas['Units']>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

const THEME_SEGMENTS: Segment<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function UnitsSection(): ReactNode {
  const user = useUser();
  const updateUser = useUpdateUser();
  const pendingUnits = updateUser.isPending ? updateUser.variables.units : undefined;
  return (
    <Section title="Units" variant="overline">
      <SegmentedControl
        accessibilityLabel="Units"
        segments={UNIT_SEGMENTS}
        value={pendingUnits ?? user.units}
        onChange={(units) => updateUser.mutate({ units }, { onError: showErrorBanner })}
      />
    </Section>
  );
}

export function ThemeSection(): ReactNode {
  const [theme, setTheme] = useSetting('theme');
  return (
    <Section title="Appearance" variant="overline">
      <SegmentedControl
        accessibilityLabel="Appearance"
        segments={THEME_SEGMENTS}
        value={theme}
        onChange={setTheme}
      />
    </Section>
  );
}
