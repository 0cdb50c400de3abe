import { MIN_AGE } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { PageLink } from '../components/page-link';
import { Screen } from '../components/screen';
import { Scroll } from '../components/scroll';
import { Text } from '../components/text';
import { goTo } from '../core/navigate';
import { space } from '../core/theme';
import { SocialButtons } from '../features/auth/social-buttons';
import { WelcomeArt } from '../features/auth/welcome-art';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen>
      <Scroll bounces={false}>
        <WelcomeArt />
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

const styles = StyleSheet.create({ promise: { marginTop: -space.xs, marginBottom: space.md } });
