import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Provider } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { motionMs, useTheme } from '../../core/theme';
import { type Camera, type MapProps, type Maps, type MarkerProps, ZOOM } from '../maps';
import { toRegion, toViewport } from './maps-region';
import { GOOGLE_STYLES } from './maps-style';

const CENTRED = { x: 0.5, y: 0.5 };
const DRAWING_TIME_MS = 300;

interface SizedMapProps extends MapProps {
  provider: Provider;
  width: number;
}

function SizedMap(props: SizedMapProps): ReactNode {
  const { ref, provider, width, initialCamera, padding, ownPosition } = props;
  const { onSettle, onPress, children } = props;
  const { scheme } = useTheme();
  const reducesMotion = useReducedMotion();
  const map = useRef<MapView>(null);
  const earlyMove = useRef<Camera | null>(null);
  const [initialRegion] = useState(() => toRegion(initialCamera, width));
  const [isReady, setIsReady] = useState(false);

  function glideTo(camera: Camera): void {
    map.current?.animateToRegion(toRegion(camera, width), reducesMotion ? 0 : motionMs.camera);
  }

  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      if (isReady) glideTo(camera);
      else earlyMove.current = camera;
    },
  }));

  function start(): void {
    // Android says "ready" again when the map comes back on screen.
    if (isReady) return;
    setIsReady(true);
    // Not every provider reports its first region, so a square around it stands in until one does.
    onSettle(toViewport({ ...initialRegion, latitudeDelta: initialRegion.longitudeDelta }, width));
    if (earlyMove.current) glideTo(earlyMove.current);
  }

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
function MeasuredMap(props: Omit<SizedMapProps, 'width'>): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      {width > 0 && <SizedMap {...props} width={width} />}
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
