import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/states/banner';
import { size } from '../../core/theme';
import { FilterChips } from './filter-chips';
import type { Filters } from './filters';
import { LocationBanner } from './location-banner';
import { useSearchReach } from './map-search';

/** How far the search bar and the chips reach down from the top of the screen. */
export function useHeaderReach(): number {
  return useSearchReach() + size.touch;
}

interface Props {
  filters: Filters;
  onFilter: (filters: Filters) => void;
  onTurnOnLocation: () => void;
}

/** The chips and banners under the search bar. */
export function MapHeader({ filters, onFilter, onTurnOnLocation }: Props): ReactNode {
  return (
    <View style={[styles.header, { top: useSearchReach() }]}>
      <FilterChips filters={filters} onChange={onFilter} />
      <OfflineBanner />
      <LocationBanner onTurnOn={onTurnOnLocation} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { position: 'absolute', left: 0, right: 0 } });
