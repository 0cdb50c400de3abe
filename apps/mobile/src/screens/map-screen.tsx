import type { Point } from '@hereabouts/contract';
import { selectionAsync } from 'expo-haptics';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { outside } from '../core/outside';
import { cameraOn } from '../core/place/place-camera';
import { usePosition } from '../core/place/position';
import { goTo } from '../core/routing/navigate';
import { EventPreview } from '../features/joining/event-preview';
import { EventsHere } from '../features/map/events-here';
import { isFiltering, NO_FILTERS } from '../features/map/filters';
import { whatIsHere } from '../features/map/here';
import { useHereSheetReach } from '../features/map/here-sheet';
import { MapButtons } from '../features/map/map-buttons';
import { MapCover } from '../features/map/map-cover';
import { MapHeader } from '../features/map/map-header';
import { MapSearch } from '../features/map/map-search';
import { Markers } from '../features/map/markers';
import { PreviewSheet } from '../features/map/preview-sheet';
import { useCamera } from '../features/map/use-camera';
import { useMapContent } from '../features/map/use-map-content';
import { useMapPadding } from '../features/map/use-map-padding';

export function MapScreen(): ReactNode {
  const { maps } = outside();
  const { mapRef, initialCamera, viewport, area, onSettle, moveTo, fit, lift, findMe } =
    useCamera();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { content, query } = useMapContent(area, filters);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const ownPosition = usePosition(({ point }) => point);
  const cardTop = useSharedValue(useWindowDimensions().height);
  const listOpenness = useSharedValue(0);
  const sheetReach = useHereSheetReach();
  const padding = useMapPadding(selectedId !== null);
  const { centre, zoom } = viewport ?? initialCamera;

  const select = useCallback(
    (eventId: string, point: Point) => {
      void selectionAsync();
      setSelectedId(eventId);
      lift(point);
    },
    [lift],
  );
  const deselect = (): void => setSelectedId(null);
  const create = (): void => goTo('CreateEvent', { near: centre });

  return (
    <View style={styles.screen}>
      <View aria-hidden={isSearching} collapsable={false} style={styles.screen}>
        <maps.Map
          ref={mapRef}
          initialCamera={initialCamera}
          padding={padding}
          ownPosition={ownPosition}
          onSettle={onSettle}
          onPress={deselect}
        >
          {area && (
            <Markers
              content={content}
              bounds={area.bounds}
              zoom={zoom}
              selectedId={selectedId}
              onPinPress={select}
              onClusterPress={fit}
            />
          )}
        </maps.Map>
        <MapCover listOpenness={listOpenness} />
        <MapHeader filters={filters} onFilter={setFilters} onTurnOnLocation={findMe} />
        <MapButtons bottom={sheetReach} cardTop={cardTop} onLocate={findMe} onCreate={create} />
        {selectedId ? (
          <PreviewSheet top={cardTop} onClose={deselect}>
            <EventPreview eventId={selectedId} />
          </PreviewSheet>
        ) : (
          <EventsHere
            here={whatIsHere(content, viewport?.bounds)}
            query={query}
            openness={listOpenness}
            onClearFilters={isFiltering(filters) ? () => setFilters(NO_FILTERS) : null}
            onCreate={create}
            onZoomTo={fit}
          />
        )}
      </View>
      <MapSearch
        near={centre}
        isSearching={isSearching}
        onSearchingChange={setIsSearching}
        onChoose={(place) => {
          deselect();
          moveTo(cameraOn(place));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
