import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { useMode, useSwitchMode, type Mode } from '@/lib/profile/mode';

const MODE_SEGMENTS: Segment<Mode>[] = [
  { value: 'runner', label: 'Runner', icon: 'footsteps' },
  { value: 'photographer', label: 'Photographer', icon: 'camera' },
];

export function ModeSection(): ReactNode {
  const mode = useMode();
  const switchMode = useSwitchMode();
  return (
    <Section title="Mode" variant="overline">
      <SegmentedControl
        accessibilityLabel="Mode"
        segments={MODE_SEGMENTS}
        value={switchMode.isPending ? switchMode.variables : mode}
        onChange={switchMode.mutate}
      />
    </Section>
  );
}
