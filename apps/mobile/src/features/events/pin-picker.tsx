import type { Category, Place, Point } from '@hereabouts/contract';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { PlaceResults } from '../../components/events/place-results';
import { Glass } from '../../components/glass';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { SearchSheet } from '../../components/overlays/search-sheet';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { outside } from '../../core/outside';
import { cameraOn } from '../../core/place/place-camera';
import { usePosition } from '../../core/place/position';
import { radius, size, space, themedStyles } from '../../core/theme';
import { type Camera, degreesPerPoint, type MapHandle, ZOOM } from '../../device/maps';
import { StandingPin } from './standing-pin';

/** A map comes to rest a point or so from where it was sent, which is no drag. */
const SLACK_POINTS = 2;
/** Apple and Google require that their logo, at the foot of a map, stays in sight. */
const ABOVE_MAP_CREDIT = 36;

function hasLeft(point: Point, { centre, zoom }: Camera): boolean {
  const degrees = Math.hypot(centre.latitude - point.latitude, centre.longitude - point.longitude);
  return degrees > SLACK_POINTS * degreesPerPoint(zoom);
}

function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable style={styles.search} onPress={onPress}>
      <Glass style={styles.searchGround}>
        <Icon name="search" tone="muted" />
        <Text tone="muted">Search for a place</Text>
      </Glass>
    </Tappable>
  );
}

interface Props {
  category: Category;
  value: Point;
  /** On a long page the map waits for a tap, or scrolling past it would move the pin. */
  startsLocked?: boolean;
  /** `place` is given when the point came from the search. */
  onChange: (point: Point, place?: Place) => void;
  /** Floats at the foot of the map. */
  children: ReactNode;
}

/** A map that slides under a fixed pin. */
export function PinPicker(props: Props): ReactNode {
  const { category, value, startsLocked = false, onChange, children } = props;
  const styles = useStyles();
  const { maps } = outside();
  const map = useRef<MapHandle>(null);
  const ownPosition = usePosition((position) => position.point);
  const [isLocked, setIsLocked] = useState(startsLocked);
  const [isSearching, setIsSearching] = useState(false);

  function jumpTo(camera: Camera, place?: Place): void {
    setIsSearching(false);
    onChange(camera.centre, place);
    map.current?.moveTo(camera);
  }

  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, isLocked && styles.locked]}>
        <maps.Map
          ref={map}
          initialCamera={{ centre: value, zoom: ZOOM.blocks }}
          onSettle={(camera) => {
            if (!isLocked && hasLeft(value, camera)) onChange(camera.centre);
          }}
        />
      </View>
      <StandingPin category={category} />
      {isLocked && (
        <Button
          compact
          kind="secondary"
          icon="move"
          label="Move the pin"
          style={styles.corner}
          onPress={() => setIsLocked(false)}
        />
      )}
      {!isLocked && <SearchButton onPress={() => setIsSearching(true)} />}
      {!isLocked && <View style={styles.foot}>{children}</View>}
      {!isLocked && ownPosition && (
        <IconButton
          kind="floating"
          icon="locate"
          label="Put the pin where I am"
          style={styles.corner}
          onPress={() => jumpTo({ centre: ownPosition, zoom: ZOOM.blocks })}
        />
      )}
      {isSearching && (
        <SearchSheet
          title="Find a place"
          label="City or place"
          onClose={() => setIsSearching(false)}
        >
          {(text) => (
            <PlaceResults
              text={text}
              near={value}
              onChoose={(place) => jumpTo(cameraOn(place), place)}
            />
          )}
        </SearchSheet>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 264,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  locked: { pointerEvents: 'none' },
  search: { margin: space.sm, borderRadius: radius.control, boxShadow: shadow },
  searchGround: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  corner: { position: 'absolute', right: space.sm, bottom: ABOVE_MAP_CREDIT },
  foot: { position: 'absolute', left: space.sm, bottom: ABOVE_MAP_CREDIT, maxWidth: '76%' },
}));
