import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import type { Size } from '@/components/ui/MeasuredView';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/RuntimeContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useTerritoryShapes } from '@/lib/territory/queries';
import { fitRegion, zoomViewport, type Region, type Viewport } from '@/lib/territory/viewport';
import { BlankCellMap } from './BlankCellMap';

const ZOOM_STEP = 2;

/** The blank map covers the Google map until its tiles have loaded. */
export function TerritoryMap({
  homeRegion,
  width,
  height,
}: Size & { homeRegion: Region }): ReactNode {
  const { maps } = useServices();
  const homeViewport = fitRegion(homeRegion, width / height);
  // The Google map follows its own gestures, which change `visible` alone.
  const [viewports, setViewports] = useState({ requested: homeViewport, visible: homeViewport });
  const [haveTilesLoaded, setHaveTilesLoaded] = useState(false);
  const shapesQuery = useTerritoryShapes(viewports.visible);
  const shapes = shapesQuery.data?.items ?? [];

  function moveMap(getViewport: (viewport: Viewport) => Viewport): void {
    setViewports(({ visible }) => {
      const viewport = getViewport(visible);
      return { requested: viewport, visible: viewport };
    });
  }

  return (
    <ThemeContext value="dark">
      <View style={{ width, height }}>
        {maps && (
          <maps.CellMap
            shapes={shapes}
            requestedViewport={viewports.requested}
            onViewportChange={(visible) =>
              setViewports(({ requested }) => ({ requested, visible }))
            }
            onTilesLoaded={() => setHaveTilesLoaded(true)}
          />
        )}
        {!haveTilesLoaded && (
          <BlankCellMap
            shapes={shapes}
            viewport={viewports.visible}
            width={width}
            height={height}
            onMove={moveMap}
          />
        )}
        <Column gap={8} style={styles.controls}>
          <IconButton
            icon="add"
            variant="overlay"
            accessibilityLabel="Zoom in"
            onPress={() => moveMap((viewport) => zoomViewport(viewport, ZOOM_STEP))}
          />
          <IconButton
            icon="remove"
            variant="overlay"
            accessibilityLabel="Zoom out"
            onPress={() => moveMap((viewport) => zoomViewport(viewport, 1 / ZOOM_STEP))}
          />
          <IconButton
            icon="scan-outline"
            variant="overlay"
            accessibilityLabel="Show the area of your latest run"
            onPress={() => moveMap(() => homeViewport)}
          />
        </Column>
        {shapesQuery.data?.isMerged && (
          <View style={styles.label}>
            <Text variant="metadata" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
              Zoom in to see single cells
            </Text>
          </View>
        )}
        {shapesQuery.isError && (
          <Row gap={10} wraps style={styles.label}>
            <Text variant="label">The cells did not load.</Text>
            <Button
              label="Retry"
              size="small"
              isBusy={shapesQuery.isFetching}
              onPress={shapesQuery.refetch}
            />
          </Row>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 10, right: 10 },
  label: {
    position: 'absolute',
    top: 10,
    left: 10,
    maxWidth: '78%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.row,
    backgroundColor: fixedColors.scrim,
  },
});
