import { degreesPerPoint } from '@hereabouts/mobile/src/device/maps';
import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

const SIZE = { width: 390, height: 560 };

function viewportOf({ centre, zoom }) {
  const { latitude, longitude } = centre;
  const halfWidth = (degreesPerPoint(zoom) * SIZE.width) / 2;
  const halfHeight =
    (degreesPerPoint(zoom) * SIZE.height * Math.cos((latitude * Math.PI) / 180)) / 2;
  const bounds = {
    west: longitude - halfWidth,
    south: latitude - halfHeight,
    east: longitude + halfWidth,
    north: latitude + halfHeight,
  };
  return { centre, zoom, bounds };
}

/**
 * A map whose camera arrives at once, and whose markers are buttons named by their labels.
 * `camera()` and `drag()` are about the map that was opened last.
 */
export function createTestMaps() {
  const open = [];
  const drawMarker = jest.fn();

  function TestMap({ ref, initialCamera, onSettle, onPress, children }) {
    const [camera, setCamera] = useState(initialCamera);
    const settle = useEffectEvent(onSettle);
    const getCamera = useEffectEvent(() => camera);

    useImperativeHandle(ref, () => ({ moveTo: setCamera }));
    useEffect(() => void settle(viewportOf(camera)), [camera]);
    // A test may drag the map as soon as it shows, which can be before plain effects have run.
    useLayoutEffect(() => {
      const map = { getCamera: () => getCamera(), setCamera };
      open.push(map);
      return () => void open.splice(open.indexOf(map), 1);
    }, []);

    return (
      <View>
        <Pressable testID="map-ground" onPress={onPress} />
        {children}
      </View>
    );
  }

  function TestMarker({ label, onPress, children }) {
    drawMarker(label);
    return (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {children}
      </Pressable>
    );
  }

  return {
    Map: TestMap,
    Marker: TestMarker,
    /** Called with the label of a marker each time that it renders. */
    drawMarker,
    camera: () => open.at(-1).getCamera(),
    /** The member slides the map to `centre`, and perhaps pinches it to `zoom`. */
    drag(centre, zoom) {
      act(() => open.at(-1).setCamera((before) => ({ centre, zoom: zoom ?? before.zoom })));
    },
  };
}
