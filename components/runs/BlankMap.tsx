import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { Text } from '@/components/ui/Text';
import { gutters } from '@/constants/layout';
import { mapColors, ROUTE_PADDING } from '@/constants/map-style';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { Route } from '@/lib/recording/track';
import type { DistanceMarker } from '@/lib/runs/distance-markers';
import { RouteDrawing } from './RouteDrawing';

interface BlankMapProps {
  route: Route;
  distanceMarkers?: DistanceMarker[];
  emptyMessage: string;
}

/** Fills its parent with `route` on the map's land colour, or with `emptyMessage` if there is none. */
export function BlankMap({ route, distanceMarkers, emptyMessage }: BlankMapProps): ReactNode {
  if (route.length === 0) {
    return (
      <ThemeContext value="dark">
        <Column gap={8} align="center" justify="center" style={styles.land}>
          <Icon name="navigate-outline" size={26} color="secondaryText" />
          <Text
            variant="row"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            style={styles.message}
          >
            {emptyMessage}
          </Text>
        </Column>
      </ThemeContext>
    );
  }
  return (
    <View accessible role="img" aria-label="Route" style={styles.land}>
      <MeasuredView style={StyleSheet.absoluteFill}>
        {(size) => (
          <RouteDrawing
            route={route}
            {...size}
            padding={Math.min(ROUTE_PADDING, size.height / 5)}
            distanceMarkers={distanceMarkers}
            hasEndMarkers
          />
        )}
      </MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  land: { position: 'absolute', inset: 0, backgroundColor: mapColors.land },
  message: { paddingHorizontal: gutters.form },
});
