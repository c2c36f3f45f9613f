import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { fixedColors, heroTones } from '@/constants/colors';

const ARTWORK_BAR_HEIGHTS = [26, 38, 32, 48, 42, 58, 36, 62, 70, 54, 76, 88];

/** The outline of the charts, without any figure. */
function ChartArtwork(): ReactNode {
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 300 120" width="100%" height={128}>
        {ARTWORK_BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={25 * index + 4}
            y={120 - height}
            width={17}
            height={height}
            rx={4}
            fill={fixedColors.brightGreen}
            opacity={0.2 + 0.06 * index}
          />
        ))}
        <Path
          d="M12 70C50 70 60 50 100 50S150 48 180 34 250 26 288 8"
          fill="none"
          stroke={heroTones.orange.highlight}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export function LockedAnalysis(): ReactNode {
  const lockIcon = <Icon name="lock-closed" size={16} color="mutedText" />;
  return (
    <ScrollContent gap={14}>
      <HeroCard gap={12}>
        <Row>
          <Badge label="Pro" icon="lock-closed" color="record" />
        </Row>
        <Text role="heading" variant="screenTitle">
          See where your running is going
        </Text>
        <ChartArtwork />
      </HeroCard>
      <RowGroup>
        <ListRow
          icon="bar-chart"
          title="Distance"
          subtitle="Week by week and month by month"
          trailing={lockIcon}
        />
        <ListRow
          icon="trending-up"
          iconColor="pace"
          title="Average pace"
          subtitle="Your trend over 12 weeks or a year"
          trailing={lockIcon}
        />
        <ListRow
          icon="speedometer"
          iconColor="distance"
          title="Effort zones"
          subtitle="Five zones from your own best efforts, with no heart-rate strap"
          trailing={lockIcon}
        />
      </RowGroup>
    </ScrollContent>
  );
}
