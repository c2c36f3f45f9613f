import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ProFeature } from '@/lib/subscription/pro-gate';
import { PRO_FEATURES } from './pro-features';

/** `highlightedFeature` opened the paywall. It comes first, and the paywall's title is the heading. */
export function ProBenefits({
  highlightedFeature,
}: {
  highlightedFeature?: ProFeature;
}): ReactNode {
  const features = sortBy(Object.entries(PRO_FEATURES), [
    ([feature]) => feature !== highlightedFeature,
  ]);
  return (
    <HeroCard gap={12}>
      <Column gap={4}>
        <Text variant="overline" color="record">
          Splitframe Pro
        </Text>
        {!highlightedFeature && (
          <Text role="heading" variant="screenTitle">
            More from every run
          </Text>
        )}
      </Column>
      <Column gap={10}>
        {features.map(([feature, { icon, benefit }]) => {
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
