import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import type { Size } from '@/components/ui/MeasuredView';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { getCellColors } from '@/constants/map-style';
import { useServices } from '@/contexts/RuntimeContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useTerritoryShapes } from '@/lib/territory/queries';
import { fitRegion, zoomViewport, type Region, type Viewport } from '@/lib/territory/viewport';
import { BlankCellMap } from './BlankCellMap';

const ZOOM_STEP = 2;

function LegendItem({ label, isNew }: { label: string; isNew: boolean }): ReactNode {
  const { fill, stroke } = getCellColors(isNew);
  return (
    <Row gap={6}>
      <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke }]} />
      <Text variant="metadata">{label}</Text>
    </Row>
  );
}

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
          <View style={[styles.label, styles.hint]}>
            <Text variant="metadata">Zoom in to see single cells</Text>
          </View>
        )}
        <Row gap={14} wraps style={[styles.label, styles.legend]}>
          {shapesQuery.isError ? (
            <>
              <Text variant="label">The cells did not load.</Text>
              <Button
                label="Retry"
                size="small"
                isBusy={shapesQuery.isFetching}
                onPress={shapesQuery.refetch}
              />
            </>
          ) : (
            <>
              <LegendItem label="Covered" isNew={false} />
              <LegendItem label="New this month" isNew />
            </>
          )}
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 10, right: 10 },
  hint: { top: 10, maxWidth: '75%' },
  legend: { bottom: 10, maxWidth: '94%' },
  label: {
    position: 'absolute',
    left: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.row,
    backgroundColor: fixedColors.scrim,
  },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
});
