import { useIsFocused } from '@react-navigation/native';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Provider } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { motionMs, useTheme } from '../../core/theme';
import { type Camera, type MapProps, type Maps, type MarkerProps, ZOOM } from '../maps';
import { toRegion, toViewport } from './maps-region';
import { GOOGLE_STYLES } from './maps-style';

const CENTRED = { x: 0.5, y: 0.5 };
const DRAWING_TIME_MS = 300;

interface SizedMapProps extends Omit<MapProps, 'ref'> {
  provider: Provider;
  width: number;
  /** The last place that the map was asked to move to. */
  destination: Camera | null;
}

function SizedMap(props: SizedMapProps): ReactNode {
  const { provider, width, initialCamera, destination, padding, ownPosition } = props;
  const { onSettle, onPress, children } = props;
  const { scheme } = useTheme();
  const reducesMotion = useReducedMotion();
  const isFocused = useIsFocused();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(destination ?? initialCamera, width));
  const [isReady, setIsReady] = useState(false);

  const glideTo = useEffectEvent((camera: Camera) =>
    map.current?.animateToRegion(toRegion(camera, width), reducesMotion ? 0 : motionMs.camera),
  );
  useEffect(() => {
    if (!isReady || !destination) return;
    // Android runs a command before the props that came with it, and new padding stops a glide.
    const frame = requestAnimationFrame(() => glideTo(destination));
    return () => cancelAnimationFrame(frame);
  }, [isReady, destination]);

  function start(): void {
    if (isReady) return;
    setIsReady(true);
    // A provider may not report its first region, so a square around it stands in until one does.
    onSettle(toViewport({ ...initialRegion, latitudeDelta: initialRegion.longitudeDelta }, width));
  }

  // Android never draws markers on a map that left the screen before it was ready.
  if (!isReady && !isFocused) return null;

  return (
    <MapView
      ref={map}
      provider={provider}
      style={StyleSheet.absoluteFill}
      customMapStyle={GOOGLE_STYLES[scheme]}
      userInterfaceStyle={scheme}
      initialRegion={initialRegion}
      mapPadding={padding && { ...padding, left: 0, right: 0 }}
      minZoomLevel={ZOOM.min}
      maxZoomLevel={ZOOM.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      showsMyLocationButton={false}
      showsUserLocation={!!ownPosition}
      onMapReady={start}
      onRegionChangeComplete={(region) => onSettle(toViewport(region, width))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {children}
    </MapView>
  );
}

/** A zoom becomes a region by way of the map's width, so the map waits until that is known. */
function MeasuredMap({ ref, ...props }: MapProps & { provider: Provider }): ReactNode {
  const [width, setWidth] = useState(0);
  const [destination, setDestination] = useState<Camera | null>(null);
  useImperativeHandle(ref, () => ({ moveTo: (camera) => setDestination({ ...camera }) }));

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      {width > 0 && <SizedMap {...props} width={width} destination={destination} />}
    </View>
  );
}

/** A marker that tracks its view is redrawn on every frame, so it stops once it has been drawn. */
function DrawnMarker({ point, label, raised, onPress, children }: MarkerProps): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWING_TIME_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={point}
      anchor={CENTRED}
      zIndex={raised ? 1 : 0}
      accessibilityLabel={label}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={() => onPress()}
    >
      {children}
    </Marker>
  );
}

function NativeMarker(props: MarkerProps): ReactNode {
  return <DrawnMarker key={`${useTheme().scheme} ${props.look}`} {...props} />;
}

/** Google's map needs a key. `default` is the platform's own, which on iOS needs none. */
export function createNativeMaps(providerName: 'google' | 'default'): Maps {
  const provider = providerName === 'google' ? PROVIDER_GOOGLE : undefined;
  return {
    Map: (props) => <MeasuredMap {...props} provider={provider} />,
    Marker: NativeMarker,
  };
}
