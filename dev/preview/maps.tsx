import './maps-leaflet.css';
import { wrapLongitude } from '@hereabouts/mobile/src/core/place/longitude';
import { mapColors } from '@hereabouts/mobile/src/core/place/map-colors';
import { motionMs, size, useTheme } from '@hereabouts/mobile/src/core/theme';
import {
  type Camera,
  type MapProps,
  type Maps,
  type MarkerProps,
  type Viewport,
  ZOOM,
} from '@hereabouts/mobile/src/device/maps';
import { circleMarker, divIcon, type LatLng, Map as Leaflet, marker } from 'leaflet';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { Streets } from './maps-streets';

type Padding = NonNullable<MapProps['padding']>;

const NO_PADDING: Padding = { top: 0, bottom: 0 };
const OWN_DOT = { radius: 7, color: 'white', weight: 2.5, fillColor: '#4285F4', fillOpacity: 1 };

const LeafletContext = createContext<Leaflet | null>(null);

/** Leaflet knows no padding, so its own centre lies off the camera's. */
function leafletCentre(map: Leaflet, { centre, zoom }: Camera, { top, bottom }: Padding): LatLng {
  const pixel = map.project([centre.latitude, centre.longitude], zoom);
  return map.unproject(pixel.add([0, (bottom - top) / 2]), zoom);
}

function viewportOf(map: Leaflet, { top, bottom }: Padding): Viewport {
  const half = map.getSize().divideBy(2);
  const middle = map.project(map.getCenter());
  const centre = map.unproject(middle.add([0, (top - bottom) / 2]));
  const northWest = map.unproject(middle.add([-half.x, top - half.y]));
  const southEast = map.unproject(middle.add([half.x, half.y - bottom]));
  return {
    centre: { latitude: centre.lat, longitude: wrapLongitude(centre.lng) },
    zoom: map.getZoom(),
    bounds: {
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
      north: northWest.lat,
    },
  };
}

function LeafletMap(props: MapProps): ReactNode {
  const { ref, initialCamera, padding = NO_PADDING, ownPosition, onSettle, onPress } = props;
  const colors = mapColors[useTheme().scheme];
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet | null>(null);
  const [destination, setDestination] = useState<Camera | null>(null);

  const settle = useEffectEvent((shown: Leaflet) => onSettle(viewportOf(shown, padding)));
  const press = useEffectEvent(() => onPress?.());
  const start = useEffectEvent((created: Leaflet) => {
    created.setView(leafletCentre(created, initialCamera, padding), initialCamera.zoom);
    setMap(created);
  });
  const fly = useEffectEvent((shown: Leaflet, camera: Camera) => {
    const duration = motionMs.camera / 1000;
    shown.flyTo(leafletCentre(shown, camera, padding), camera.zoom, { duration });
  });

  useEffect(() => {
    if (!element.current) return;
    const created = new Leaflet(element.current, {
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      zoomSnap: 0,
      zoomControl: false,
      trackResize: false,
    });
    created.attributionControl.setPrefix(false).setPosition('bottomleft');
    created.on('moveend', () => settle(created)).on('click', () => press());
    start(created);
    return () => void created.remove();
  }, []);

  useImperativeHandle(ref, () => ({ moveTo: (camera) => setDestination({ ...camera }) }));
  useEffect(() => {
    if (map && destination) fly(map, destination);
  }, [map, destination]);

  useEffect(() => {
    const streets = map && new Streets(colors).addTo(map);
    return () => void streets?.remove();
  }, [map, colors]);

  useEffect(() => {
    if (!map || !ownPosition) return;
    const dot = circleMarker([ownPosition.latitude, ownPosition.longitude], OWN_DOT).addTo(map);
    return () => void dot.remove();
  }, [map, ownPosition]);

  const style = { flex: 1, background: colors.land, '--covered-bottom': `${padding.bottom}px` };
  return (
    // Without a view of its own, Leaflet's layers would cover the sheets.
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && map?.invalidateSize()}
    >
      <div ref={element} data-testid="map-ground" style={style} />
      <LeafletContext value={map}>{props.children}</LeafletContext>
    </View>
  );
}

function LeafletMarker({ point, label, raised, onPress, children }: MarkerProps): ReactNode {
  const map = useContext(LeafletContext);
  const [html] = useState(() => document.createElement('div'));
  const press = useEffectEvent(onPress);
  const { latitude, longitude } = point;

  useEffect(() => {
    if (!map) return;
    // Leaflet lays copies of the globe side by side, and the marker belongs on the one in view.
    const { lng } = map.getCenter();
    const added = marker([latitude, lng + wrapLongitude(longitude - lng)], {
      icon: divIcon({ html, className: 'marker', iconSize: [size.touch, size.touch] }),
      zIndexOffset: raised ? 1000 : 0,
      autoPanOnFocus: false,
    });
    added.on('click', () => press()).addTo(map);
    added.getElement()?.setAttribute('aria-label', label);
    return () => void added.remove();
  }, [map, html, latitude, longitude, label, raised]);

  return createPortal(children, html);
}

export function createStandInMaps(): Maps {
  return { Map: LeafletMap, Marker: LeafletMarker };
}
