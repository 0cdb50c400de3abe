import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { CountBadge } from '../components/count-badge';
import { Glass } from '../components/glass';
import { Icon } from '../components/icon';
import { CAPSULE_HEIGHT, useTabBarReach } from '../components/layout/screen';
import { Tappable } from '../components/tappable';
import { Text } from '../components/text';
import type { TabRoutes } from '../core/routing/routes';
import { radius, space, themedStyles, useTheme } from '../core/theme';
import { TABS } from './tab-list';

interface Props extends BottomTabBarProps {
  badges: Record<keyof TabRoutes, number>;
}

/** Rows fade into the page as they pass behind the capsule, whose colour they share. */
function Fade(): ReactNode {
  const styles = useStyles();
  const { page } = useTheme().colors;
  const height = useTabBarReach();
  return (
    <LinearGradient
      colors={[`${page}00`, page]}
      locations={[0, 0.6]}
      style={[styles.fade, { height }]}
    />
  );
}

export function TabCapsule({ state, navigation, badges }: Props): ReactNode {
  const styles = useStyles();
  const bottom = useTabBarReach() - CAPSULE_HEIGHT;

  return (
    <>
      <Fade />
      <Glass role="tablist" style={[styles.capsule, { bottom }]}>
        {TABS.map(({ name, icon }, index) => {
          const isOpen = state.index === index;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isOpen}
              aria-label={badges[name] > 0 ? `${name}, ${badges[name]} new` : name}
              style={styles.tab}
              onPress={() => {
                const target = state.routes[index]?.key;
                navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Icon
                name={isOpen ? icon : `${icon}-outline`}
                size={24}
                tone={isOpen ? 'accent' : 'muted'}
              />

              <Text variant="tiny" tone={isOpen ? 'text' : 'muted'} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
              <CountBadge count={badges[name]} style={styles.badge} />
            </Tappable>
          );
        })}
      </Glass>
    </>
  );
}

const useStyles = themedStyles(({ shadow }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  capsule: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: CAPSULE_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    boxShadow: shadow,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: 6, left: '56%' },
}));
