import { MIN_AGE } from '@hereabouts/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { MapArt } from '../components/events/map-art';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { PageLink } from '../components/page-link';
import { Text } from '../components/text';
import { goTo } from '../core/routing/navigate';
import { space, useTheme } from '../core/theme';
import { SocialButtons } from '../features/auth/social-buttons';

export function WelcomeScreen(): ReactNode {
  const { page } = useTheme().colors;

  return (
    <Screen>
      <Scroll bounces={false}>
        <MapArt style={styles.art}>
          <LinearGradient
            colors={[`${page}00`, page]}
            locations={[0.6, 1]}
            style={StyleSheet.absoluteFill}
          />
        </MapArt>
        <Text variant="display">Hereabouts</Text>
        <Text tone="muted" style={styles.promise}>
          See what people near you are up to, and join them with a tap.
        </Text>
        <Button icon="mail" label="Continue with email" onPress={() => goTo('EmailAddress')} />
        <SocialButtons />
        <Text variant="small" tone="muted" centered>
          For adults {MIN_AGE} and over. By continuing you accept the{' '}
          <PageLink page="terms">Terms</PageLink> and{' '}
          <PageLink page="privacy">Privacy Policy</PageLink>.
        </Text>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  art: { flex: 1, minHeight: 220, margin: -space.gutter },
  promise: { marginTop: -space.xs, marginBottom: space.md },
});
