import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RouteDrawing } from '@/components/runs/RouteDrawing';
import { Stat, StatGroup } from '@/components/runs/Stat';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { useUser } from '@/contexts/AccountContext';
import type { Schemas } from '@/lib/api/types';
import { formatLocalDate } from '@/lib/runs/calendar';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatPace,
  joinMeasure,
} from '@/lib/runs/format';
import { decodeRoute } from '@/lib/runs/route';

interface RunCardProps {
  run: Omit<Schemas['PostRun'], 'id'>;
  /** Draws the route as a thumbnail beside the title, to leave room for photos. */
  isCompact: boolean;
}

const THUMBNAIL_FRAME = { width: 84, height: 56, padding: 3 };
const ROUTE_HEIGHT = 176;

export function RunCard({ run, isCompact }: RunCardProps): ReactNode {
  const { units } = useUser();
  const route = decodeRoute(run.polylines);
  const elevationText = joinMeasure(formatElevation(run.elevGainM, units));
  return (
    <HeroCard gap={isCompact ? 8 : 12}>
      <Row gap={12} align="flex-start">
        <Column flex={1} gap={2}>
          <Text variant="section" numberOfLines={2}>
            {run.title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {`${formatLocalDate(run.localDate, 'EEE d MMM')} · ${elevationText} climbed`}
          </Text>
        </Column>
        {isCompact && route.length > 0 && (
          <RouteDrawing
            route={route}
            {...THUMBNAIL_FRAME}
            strokeWidth={1.75}
            color={fixedColors.brightGreen}
          />
        )}
      </Row>
      {!isCompact && route.length > 0 && (
        <View accessible role="img" aria-label="Route, without its start and finish">
          <MeasuredView style={{ height: ROUTE_HEIGHT }}>
            {(size) => (
              <RouteDrawing
                route={route}
                {...size}
                padding={8}
                strokeWidth={3}
                color={fixedColors.brightGreen}
              />
            )}
          </MeasuredView>
        </View>
      )}
      <StatGroup>
        <Stat label="Distance" {...formatDistance(run.distanceM, units)} />
        <Stat label="Pace" {...formatPace(run, units)} />
        <Stat label="Time" value={formatDuration(run.durationS)} />
      </StatGroup>
    </HeroCard>
  );
}
