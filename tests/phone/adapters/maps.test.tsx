import { ThemeContext, themes } from '@hereabouts/mobile/src/core/theme';
import { createNativeMaps } from '@hereabouts/mobile/src/device/native/maps';
import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

const mockAnimateToRegion = jest.fn();

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  const Marker = (props) => <View testID="marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const maps = createNativeMaps('google');
const CHICAGO = { latitude: 41.88, longitude: -87.63 };
const BERLIN = { latitude: 52.52, longitude: 13.405 };

const map = () => screen.getByTestId('map');
const marker = () => screen.getByTestId('marker');

beforeEach(() => {
  mockAnimateToRegion.mockClear();
  useIsFocused.mockReturnValue(true);
});

function layOut() {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

function showMap({ Map } = maps, theme = themes.dark) {
  const props = { ref: createRef(), onSettle: jest.fn(), onPress: jest.fn() };
  render(
    <ThemeContext value={theme}>
      <Map initialCamera={{ centre: CHICAGO, zoom: 13 }} {...props} />
    </ThemeContext>,
  );
  layOut();
  return props;
}

test('Google is the provider, unless the platform’s own is asked for', () => {
  showMap();
  expect(map()).toHaveProp('provider', 'google');

  showMap(createNativeMaps('default'));
  expect(map().props.provider).toBeUndefined();
});

test('the map is painted in the app’s theme', () => {
  showMap(maps, themes.light);

  expect(map()).toHaveProp('userInterfaceStyle', 'light');
  expect(map().props.customMapStyle[0].stylers).toEqual([{ color: '#ECECEE' }]);
});

test('the first viewport is reported as soon as the map is ready', () => {
  const { onSettle } = showMap();

  fireEvent(map(), 'mapReady');

  expect(onSettle.mock.lastCall[0]).toMatchObject({ centre: CHICAGO, zoom: 13 });
});

test('a move asked for too early is made once the map is ready', async () => {
  const { ref } = showMap();
  act(() => ref.current.moveTo({ centre: BERLIN, zoom: 13 }));
  await new Promise(requestAnimationFrame);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map(), 'mapReady');

  await waitFor(() =>
    expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining(BERLIN), 550),
  );
});

test('a move asked for before the first layout is where the map starts', () => {
  const ref = createRef();
  render(<maps.Map ref={ref} initialCamera={{ centre: CHICAGO, zoom: 13 }} onSettle={jest.fn()} />);

  act(() => ref.current.moveTo({ centre: BERLIN, zoom: 13 }));
  layOut();

  expect(map().props.initialRegion).toMatchObject(BERLIN);
});

describe('under another screen', () => {
  const inChicago = () => (
    <maps.Map initialCamera={{ centre: CHICAGO, zoom: 13 }} onSettle={jest.fn()} />
  );

  function coverMap() {
    useIsFocused.mockReturnValue(false);
    screen.rerender(inChicago());
  }

  beforeEach(() => {
    render(inChicago());
    layOut();
  });

  test('a map that is not ready yet is dropped, to start over when it shows', () => {
    coverMap();

    expect(screen.queryByTestId('map')).toBeNull();
  });

  test('a map that is ready is kept', () => {
    fireEvent(map(), 'mapReady');

    coverMap();

    expect(map()).toBeOnTheScreen();
  });
});

test.each([
  ['Android', { longitude: -179, longitudeDelta: -356 }],
  ['iOS', { longitude: 181, longitudeDelta: 4 }],
])('a region across longitude 180 is understood as %s reports it', (_, region) => {
  const { onSettle } = showMap();

  fireEvent(map(), 'regionChangeComplete', { latitude: -17, latitudeDelta: 2, ...region });

  expect(onSettle.mock.lastCall[0]).toMatchObject({
    centre: { latitude: -17, longitude: -179 },
    bounds: { west: -181, south: -18, east: -177, north: -16 },
  });
});

test('a tap on a marker is not also a tap on the map', () => {
  const { onPress } = showMap();

  fireEvent.press(map(), { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('a marker stops tracking its view once drawn, until its look changes', async () => {
  render(<maps.Marker point={CHICAGO} look="plain" />);
  await waitFor(() => expect(marker()).toHaveProp('tracksViewChanges', false));

  screen.rerender(<maps.Marker point={CHICAGO} look="selected" />);

  expect(marker()).toHaveProp('tracksViewChanges', true);
});
