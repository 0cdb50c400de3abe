import { useTabBarReach } from '../../components/layout/screen';
import type { MapProps } from '../../device/maps';
import { useHereSheetReach } from './here-sheet';
import { useHeaderReach } from './map-header';

/**
 * The map's logo rests on the bottom padding, so with a card open it drops to just above the tabs.
 * The top gives way by as much, which keeps the map's centre where it is.
 */
export function useMapPadding(hasCard: boolean): MapProps['padding'] {
  const top = useHeaderReach();
  const bottom = useHereSheetReach();
  const tabBarReach = useTabBarReach();
  const drop = hasCard ? bottom - tabBarReach : 0;
  return { top: top - drop, bottom: bottom - drop };
}
