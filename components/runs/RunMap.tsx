import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { listDistanceMarkers } from '@/lib/runs/distance-markers';
import { formatDistance, formatDuration, formatPace } from '@/lib/runs/format';
import { decodeRoute } from '@/lib/runs/route';
import type { Run } from '@/lib/runs/run-repository';
import { UNIT_DISTANCES_M } from '@/lib/runs/units';
import { BlankMap } from './BlankMap';
import { Stat } from './Stat';

export const RUN_MAP_HEIGHT = 220;

/** The plain route covers the map until its tiles have loaded, which offline is never. */
function LayeredMap({ run, isInteractive }: { run: Run; isInteractive: boolean }): ReactNode {
  const { maps } = useServices();
  const { units } = useUser();
  const route = decodeRoute(run.polylines);
  const distanceMarkers = listDistanceMarkers(route, run.distanceM / UNIT_DISTANCES_M[units]);
  const [haveTilesLoaded, setHaveTilesLoaded] = useState(false);
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      {maps && route.length > 0 && (
        <maps.RouteMap
          route={route}
          distanceMarkers={distanceMarkers}
          isInteractive={isInteractive}
          onTilesLoaded={() => setHaveTilesLoaded(true)}
        />
      )}
      {!haveTilesLoaded && (
        <BlankMap
          route={route}
          distanceMarkers={distanceMarkers}
          emptyMessage="No route: there was no GPS signal."
        />
      )}
    </View>
  );
}

function FullScreenMap({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const { units } = useUser();
  const figures = (
    <Row>
      <Stat label="Distance" align="center" {...formatDistance(run.distanceM, units)} />
      <Stat label="Pace" align="center" {...formatPace(run, units)} />
      <Stat label="Time" align="center" value={formatDuration(run.durationS)} />
    </Row>
  );
  return (
    <FullScreenModal animationType="fade" onClose={onClose}>
      <ThemeContext value="dark">
        <Screen header={<StackHeader title={run.title} onBack={onClose} />} footer={figures}>
          <LayeredMap run={run} isInteractive />
        </Screen>
      </ThemeContext>
    </FullScreenModal>
  );
}

export function RunMap({ run }: { run: Run }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.card}>
      <LayeredMap run={run} isInteractive={false} />
      {run.polylines.length > 0 && (
        <View style={styles.corner}>
          <IconButton
            icon="expand-outline"
            variant="overlay"
            accessibilityLabel="Enlarge the map"
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
      {isExpanded && <FullScreenMap run={run} onClose={() => setIsExpanded(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { height: RUN_MAP_HEIGHT, borderRadius: radii.panel, overflow: 'hidden' },
  corner: { position: 'absolute', top: 8, right: 8 },
});
