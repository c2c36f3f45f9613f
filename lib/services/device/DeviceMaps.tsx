import { useRef, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { GOOGLE_MAP_STYLE, mapColors, ROUTE_PADDING, ROUTE_WIDTH } from '@/constants/map-style';
import { fonts } from '@/constants/typography';
import type { Position } from '@/lib/recording/track';
import type { MapService, RouteMapProps } from '../maps';

const EDGE_PADDING = {
  top: ROUTE_PADDING,
  right: ROUTE_PADDING,
  bottom: ROUTE_PADDING,
  left: ROUTE_PADDING,
};

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function mapPosition({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function RouteMarker({ coordinate, color }: { coordinate?: LatLng; color: string }): ReactNode {
  return (
    coordinate && (
      <Marker coordinate={coordinate} anchor={CENTRE_ANCHOR}>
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
      {distanceMarkers.map((marker) => (
        <Marker key={marker.label} coordinate={mapPosition(marker)} anchor={CENTRE_ANCHOR}>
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

export const deviceMaps: MapService = { RouteMap };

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
