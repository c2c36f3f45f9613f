import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import type { Settings } from '@/lib/settings/settings-store';
import { useSetting } from '@/lib/settings/use-setting';

const SEGMENTS: Segment<Settings['uploadSize']>[] = [
  { value: 'original', label: 'Original' },
  { value: 'reduced', label: '4,000 px' },
];

const DESCRIPTIONS: Record<Settings['uploadSize'], string> = {
  original: 'Buyers get every pixel. Choose 4,000 px when the signal is weak.',
  reduced: 'Quicker on a weak signal, also for photos still queued. Buyers get 4,000 px.',
};

/** Renders nothing for a user who has never been a photographer. */
export function UploadSizeSection(): ReactNode {
  const [uploadSize, setUploadSize] = useSetting('uploadSize');
  if (!useUser().roles.includes('photographer')) return null;
  return (
    <Section title="Upload size" variant="overline">
      <SegmentedControl
        accessibilityLabel="Upload size"
        segments={SEGMENTS}
        value={uploadSize}
        onChange={setUploadSize}
      />
      <Text variant="caption" color="secondaryText">
        {DESCRIPTIONS[uploadSize]}
      </Text>
    </Section>
  );
}
