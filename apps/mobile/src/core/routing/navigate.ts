import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { StackRoutes, TabRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

type Destination = {
  [Name in keyof StackRoutes]: undefined extends StackRoutes[Name]
    ? [name: Name, params?: StackRoutes[Name]]
    : [name: Name, params: StackRoutes[Name]];
}[keyof StackRoutes];

/**
 * Opens a screen, or goes back to it if it is open already. So a double tap opens it once, and an
 * event and its chat, which lead to each other, never pile up.
 */
export function goTo(...[name, params]: Destination): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const top = routes.length - 1;
  const open = routes.findIndex(
    (route) => route.name === name && JSON.stringify(route.params) === JSON.stringify(params),
  );
  if (open === -1) navigationRef.dispatch(StackActions.push(name, params));
  else if (open < top) navigationRef.dispatch(StackActions.pop(top - open));
}

export function goToTab(screen: keyof TabRoutes): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}

export function replaceWith(...[name, params]: Destination): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Goes back after a slow call, unless the member has left the screen meanwhile. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
