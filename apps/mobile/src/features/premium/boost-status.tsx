import { BOOST_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portrait } from '../../components/members/portrait';
import { Text } from '../../components/text';
import { useMe } from '../../core/session/session-state';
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
      <Portrait
        member={{ displayName, photoUrl: photoUrls[0] ?? null }}
        mark="flash"
        lit={boost.phase === 'running'}
      />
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
  digits: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: radius.pill, backgroundColor: colors.outline },
  timeLeft: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
