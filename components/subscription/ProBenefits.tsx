import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ProFeature } from '@/lib/subscription/pro-gate';

export const PRO_FEATURES: Record<
  ProFeature,
  { icon: IconName; benefit: string; paywallTitle: string }
> = {
  workouts: {
    icon: 'stopwatch',
    benefit: 'Unlimited guided workouts',
    paywallTitle: 'Unlock every workout',
  },
  analysis: {
    icon: 'stats-chart',
    benefit: 'Analysis of volume, pace and effort',
    paywallTitle: 'Unlock Analysis',
  },
  territory: {
    icon: 'map',
    benefit: 'Your territory, for all time',
    paywallTitle: 'Unlock your full territory',
  },
  runArt: {
    icon: 'color-palette',
    benefit: 'Every run art template',
    paywallTitle: 'Unlock all run art',
  },
  style: {
    icon: 'color-wand',
    benefit: 'Style: your presets on camera photos',
    paywallTitle: 'Unlock Style',
  },
};

/** `highlightedFeature` is the one that opened the paywall. */
export function ProBenefits({
  highlightedFeature,
}: {
  highlightedFeature?: ProFeature;
}): ReactNode {
  return (
    <HeroCard gap={12}>
      <Text variant="overline" color="record">
        Splitframe Pro
      </Text>
      <Column gap={10}>
        {Object.entries(PRO_FEATURES).map(([feature, { icon, benefit }]) => {
          const color = feature === highlightedFeature ? 'record' : 'text';
          return (
            <Row key={feature} gap={12}>
              <Icon name={icon} size={18} color={color} />
              <Text variant="bodyStrong" color={color}>
                {benefit}
              </Text>
            </Row>
          );
        })}
      </Column>
    </HeroCard>
  );
}
