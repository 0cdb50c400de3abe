import { BOOST_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/avatar';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useMe } from '../../core/session-state';
import { radius, space, themedStyles } from '../../core/theme';
import { BOOST_SECONDS, type BoostState, describeBoost, describeCountdown } from './boost-state';

function Countdown({ secondsLeft }: { secondsLeft: number }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Text role="timer" variant="display" centered style={styles.digits}>
        {describeCountdown(secondsLeft)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.timeLeft, { width: `${(100 * secondsLeft) / BOOST_SECONDS}%` }]} />
      </View>
      <Text tone="muted" centered>
        You’re at the top of People for those near you.
      </Text>
    </>
  );
}

export function BoostStatus({ boost }: { boost: BoostState }): ReactNode {
  const styles = useStyles();
  const { displayName, photoUrls } = useMe();

  return (
    <View style={styles.status}>
      <View style={[styles.ring, styles.outerRing]}>
        <View style={[styles.ring, boost.phase === 'running' && styles.lit]}>
          <Avatar member={{ displayName, photoUrl: photoUrls[0] ?? null }} size={120} />
          <View style={styles.bolt}>
            <Icon name="flash" size={22} tone="onFill" />
          </View>
        </View>
      </View>
      {boost.phase === 'running' ? (
        <Countdown secondsLeft={boost.secondsLeft} />
      ) : (
        <>
          <Text variant="heading" centered>
            {boost.phase === 'spent' ? describeBoost(boost) : 'Be first in People'}
          </Text>
          <Text tone="muted" centered>
            A boost puts you at the top for {BOOST_LIMITS.minutes} minutes. Premium has one every
            day.
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  status: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.xl },
  ring: { padding: space.gutter, borderRadius: radius.pill, backgroundColor: colors.tint },
  outerRing: { alignSelf: 'center', marginBottom: space.md },
  lit: { backgroundColor: colors.fill },
  bolt: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.fill,
  },
  digits: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: radius.pill, backgroundColor: colors.outline },
  timeLeft: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
