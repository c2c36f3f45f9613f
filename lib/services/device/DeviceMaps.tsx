import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { GOOGLE_MAP_STYLE, mapColors, ROUTE_PADDING, ROUTE_WIDTH } from '@/constants/map-style';
import type { MapService, RouteMapProps } from '../maps';

const EDGE_PADDING = {
  top: ROUTE_PADDING,
  right: ROUTE_PADDING,
  bottom: ROUTE_PADDING,
  left: ROUTE_PADDING,
};

function RouteMarker({ coordinate, color }: { coordinate?: LatLng; color: string }): ReactNode {
  return (
    coordinate && (
      <Marker coordinate={coordinate} anchor={{ x: 0.5, y: 0.5 }}>
        <View style={[styles.marker, { backgroundColor: color }]} />
      </Marker>
    )
  );
}

function RouteMap({ route, isInteractive, onTilesLoaded }: RouteMapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const segments = route.map((positions) =>
    positions.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
  );
  const coordinates = segments.flat();
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      customMapStyle={GOOGLE_MAP_STYLE}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() =>
        mapRef.current?.fitToCoordinates(coordinates, {
          edgePadding: EDGE_PADDING,
          animated: false,
        })
      }
      onMapLoaded={onTilesLoaded}
      style={StyleSheet.absoluteFill}
    >
      {segments.map((segment, index) => (
        <Polyline
          key={index}
          coordinates={segment}
          strokeColor={mapColors.route}
          strokeWidth={ROUTE_WIDTH}
        />
      ))}
      <RouteMarker coordinate={coordinates[0]} color={mapColors.start} />
      <RouteMarker coordinate={coordinates.at(-1)} color={mapColors.finish} />
    </MapView>
  );
}

export const deviceMaps: MapService = { RouteMap };

const styles = StyleSheet.create({
  marker: { width: 16, height: 16, borderRadius: 8, borderWidth: 3, borderColor: mapColors.land },
});
