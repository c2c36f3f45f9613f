import { applyOpacity, darkColors, fixedColors } from './colors';

export const mapColors = {
  land: '#0C1810',
  park: '#0F1F15',
  water: '#08140F',
  road: '#18291E',
  label: darkColors.mutedText,
  route: darkColors.brand,
  start: fixedColors.brightGreen,
  finish: fixedColors.white,
};

/** A territory cell is gold in the month in which it was first covered. */
export function getCellColors(isNew: boolean): { fill: string; stroke: string } {
  const color = isNew ? fixedColors.gold : fixedColors.brightGreen;
  return { fill: applyOpacity(color, 0.4), stroke: applyOpacity(color, 0.85) };
}

export const ROUTE_WIDTH = 4;
/** The space between a route and the edge of its map. */
export const ROUTE_PADDING = 28;

export const GOOGLE_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
