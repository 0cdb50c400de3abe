import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { TabRoutes } from './routes';

/**
 * Runs on a tap on the tab that is open already. React Navigation's `useScrollToTop` leaves that tap
 * to iOS, which finds no list that has a title above it.
 */
export function useOnTabReselected(handle: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const onReselected = useEffectEvent(handle);
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && onReselected()),
    [navigation],
  );
}
