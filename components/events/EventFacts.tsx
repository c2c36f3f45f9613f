import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { RaceEvent } from '@/lib/events/queries';
import { formatInteger } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';

function Fact({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column flex={1} align="center" accessible>
      <Text variant="stat" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="metadata" color="secondaryText" align="center">
        {label}
      </Text>
    </Column>
  );
}

export function EventFacts({ event }: { event: RaceEvent }): ReactNode {
  return (
    <Row gap={12}>
      <Fact
        value={formatInteger(event.photoCount)}
        label={event.photoCount === 1 ? 'photo on sale' : 'photos on sale'}
      />
      <View style={useStyles().divider} />
      <Fact value={formatMoney(event.pricePerPhotoCents, event.currency)} label="per photo" />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { width: 1, height: 36, backgroundColor: colors.strongBorder },
}));
