import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapViewProps,
  type Region,
} from 'react-native-maps';
import {
  getCellColors,
  GOOGLE_MAP_STYLE,
  mapColors,
  ROUTE_PADDING,
  ROUTE_WIDTH,
} from '@/constants/map-style';
import { fonts } from '@/constants/typography';
import type { Position } from '@/lib/recording/track';
import type { Viewport } from '@/lib/territory/viewport';
import type { CellMapProps, MapService, RouteMapProps } from '../maps';

const EDGE_PADDING = {
  top: ROUTE_PADDING,
  right: ROUTE_PADDING,
  bottom: ROUTE_PADDING,
  left: ROUTE_PADDING,
};

const COMMON_MAP_PROPS: MapViewProps = {
  provider: PROVIDER_GOOGLE,
  customMapStyle: GOOGLE_MAP_STYLE,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  style: StyleSheet.absoluteFill,
};

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function mapPosition({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function RouteMarker({ coordinate, color }: { coordinate?: LatLng; color: string }): ReactNode {
  return (
    coordinate && (
      <Marker coordinate={coordinate} anchor={CENTER_ANCHOR}>
        <View style={[styles.marker, { backgroundColor: color }]} />
      </Marker>
    )
  );
}

function RouteMap({
  route,
  distanceMarkers,
  isInteractive,
  onTilesLoaded,
}: RouteMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const segments = route.map((positions) => positions.map(mapPosition));
  const coordinates = segments.flat();
  return (
    <MapView
      ref={mapRef}
      {...COMMON_MAP_PROPS}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      moveOnMarkerPress={false}
      onMapReady={() =>
        mapRef.current?.fitToCoordinates(coordinates, {
          edgePadding: EDGE_PADDING,
          animated: false,
        })
      }
      onMapLoaded={onTilesLoaded}
    >
      {segments.map((segment, index) => (
        <Polyline
          key={index}
          coordinates={segment}
          strokeColor={mapColors.route}
          strokeWidth={ROUTE_WIDTH}
        />
      ))}
      {distanceMarkers.map((marker) => (
        <Marker key={marker.label} coordinate={mapPosition(marker)} anchor={CENTER_ANCHOR}>
          <View style={styles.distanceMarker}>
            <Text allowFontScaling={false} style={styles.distanceLabel}>
              {marker.label}
            </Text>
          </View>
        </Marker>
      ))}
      <RouteMarker coordinate={coordinates[0]} color={mapColors.start} />
      <RouteMarker coordinate={coordinates.at(-1)} color={mapColors.finish} />
    </MapView>
  );
}

function mapViewport(viewport: Viewport): Region {
  return {
    ...mapPosition(viewport),
    latitudeDelta: viewport.latDelta,
    longitudeDelta: viewport.lngDelta,
  };
}

function mapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Viewport {
  // The difference of the two edges is negative for a map across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

function CellMap({
  shapes,
  requestedViewport,
  onViewportChange,
  onTilesLoaded,
}: CellMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);

  useEffect(() => {
    mapRef.current?.animateToRegion(mapViewport(requestedViewport));
  }, [requestedViewport]);

  return (
    <MapView
      ref={mapRef}
      {...COMMON_MAP_PROPS}
      initialRegion={mapViewport(requestedViewport)}
      onRegionChangeComplete={(region) => onViewportChange(mapRegion(region))}
      onMapLoaded={onTilesLoaded}
    >
      {shapes.map(({ id, isNew, boundary }) => {
        const { fill, stroke } = getCellColors(isNew);
        return (
          <Polygon
            key={id}
            coordinates={boundary.map(mapPosition)}
            fillColor={fill}
            strokeColor={stroke}
          />
        );
      })}
    </MapView>
  );
}

export const deviceMaps: MapService = { RouteMap, CellMap };

const styles = StyleSheet.create({
  marker: { width: 16, height: 16, borderRadius: 8, borderWidth: 3, borderColor: mapColors.land },
  distanceMarker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: mapColors.route,
    backgroundColor: mapColors.land,
  },
  distanceLabel: { fontFamily: fonts.bold, fontSize: 10, color: mapColors.finish },
});
