import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeBottomTabNavigator } from '@react-navigation/bottom-tabs/unstable';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { shortCount } from '../components/count-badge';
import type { TabRoutes } from '../core/routing/routes';
import { fonts } from '../core/theme';
import { TabCapsule } from './tab-capsule';
import { TABS, useTabBadges } from './tab-list';

const SystemTabs = Platform.OS === 'ios' ? createNativeBottomTabNavigator<TabRoutes>() : null;
const DrawnTabs = createBottomTabNavigator<TabRoutes>();

/** The system's own tab bar on iOS, and a floating capsule on Android. */
export function Tabs(): ReactNode {
  const badges = useTabBadges();

  if (SystemTabs) {
    return (
      <SystemTabs.Navigator
        screenOptions={{
          headerShown: false,
          lazy: true,
          tabBarLabelStyle: { fontFamily: fonts.regular },
          // Screens leave room for the bar themselves, in the same way on both platforms.
          overrideScrollViewContentInsetAdjustmentBehavior: false,
        }}
      >
        {TABS.map(({ name, component, symbol }) => (
          <SystemTabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarIcon: { type: 'sfSymbol', name: symbol },
              tabBarBadge: badges[name] > 0 ? shortCount(badges[name]) : undefined,
            }}
          />
        ))}
      </SystemTabs.Navigator>
    );
  }

  return (
    <DrawnTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabCapsule {...props} badges={badges} />}
    >
      {TABS.map(({ name, component }) => (
        <DrawnTabs.Screen key={name} name={name} component={component} />
      ))}
    </DrawnTabs.Navigator>
  );
}
