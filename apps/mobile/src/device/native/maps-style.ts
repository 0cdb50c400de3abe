import type { MapStyleElement } from 'react-native-maps';
import { type MapColors, mapColors } from '../../core/place/map-colors';

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hide(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Colour belongs to the events, so Google's own places lose their icons and shops their names. */
function styleWith(colors: MapColors): MapStyleElement[] {
  return [
    paint('all', 'geometry', colors.land),
    paint('all', 'labels.text.fill', colors.label),
    paint('all', 'labels.text.stroke', colors.land),
    paint('administrative', 'geometry.stroke', colors.highway),
    paint('landscape.man_made', 'geometry.stroke', colors.highway),
    paint('poi.park', 'geometry', colors.park),
    paint('water', 'geometry', colors.water),
    paint('road', 'geometry', colors.street),
    paint('road.arterial', 'geometry', colors.avenue),
    paint('road.highway', 'geometry', colors.highway),
    hide('all', 'labels.icon'),
    hide('poi.business', 'labels'),
  ];
}

export const GOOGLE_STYLES = { dark: styleWith(mapColors.dark), light: styleWith(mapColors.light) };
