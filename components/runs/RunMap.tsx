import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { IconButton } from '@/components/ui/IconButton';
import { radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { listDistanceMarkers } from '@/lib/runs/distance-markers';
import { decodeRoute } from '@/lib/runs/route';
import type { Run } from '@/lib/runs/run-repository';
import { UNIT_DISTANCES_M } from '@/lib/runs/units';
import { BlankMap } from './BlankMap';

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

export function RunMap({ run }: { run: Run }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const topInset = useSafeAreaInsets().top;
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
      {isExpanded && (
        <FullScreenModal onClose={() => setIsExpanded(false)}>
          <StatusBar style="light" />
          <LayeredMap run={run} isInteractive />
          <View style={[styles.corner, { marginTop: topInset }]}>
            <IconButton
              icon="close"
              variant="overlay"
              accessibilityLabel="Close"
              onPress={() => setIsExpanded(false)}
            />
          </View>
        </FullScreenModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { height: RUN_MAP_HEIGHT, borderRadius: radii.panel, overflow: 'hidden' },
  corner: { position: 'absolute', top: 8, right: 8 },
});
