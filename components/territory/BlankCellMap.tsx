import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '@/components/ui/MeasuredView';
import { getCellColors, mapColors } from '@/constants/map-style';
import { getLongitudeScale, wrapLongitude } from '@/lib/recording/geometry';
import type { TerritoryShape } from '@/lib/territory/queries';
import { panViewport, zoomViewport, type Viewport } from '@/lib/territory/viewport';

interface BlankCellMapProps extends Size {
  shapes: TerritoryShape[];
  viewport: Viewport;
  onMove: (getViewport: (viewport: Viewport) => Viewport) => void;
}

/** Draws `shapes` as two paths on the map's land colour. It follows a drag and a pinch. */
export function BlankCellMap({
  shapes,
  viewport,
  width,
  height,
  onMove,
}: BlankCellMapProps): ReactNode {
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        onMove((current) => panViewport(current, changeX / width, changeY / height)),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onMove((current) => zoomViewport(current, scaleChange))),
  );

  const pointsPerLat = height / viewport.latDelta;
  const pointsPerLng = pointsPerLat * getLongitudeScale(viewport.lat);

  function buildOutline({ boundary }: TerritoryShape): string {
    const vertices = boundary.map(({ lat, lng }) => {
      const x = width / 2 + wrapLongitude(lng - viewport.lng) * pointsPerLng;
      const y = height / 2 - (lat - viewport.lat) * pointsPerLat;
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M${vertices.join('L')}Z`;
  }

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Map of your cells" style={styles.land}>
        <Svg width={width} height={height}>
          {[false, true].map((isNew) => (
            <Path
              key={String(isNew)}
              d={shapes
                .filter((shape) => shape.isNew === isNew)
                .map(buildOutline)
                .join('')}
              strokeLinejoin="round"
              {...getCellColors(isNew)}
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  land: { position: 'absolute', inset: 0, backgroundColor: mapColors.land },
});
