import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/button';
import { Text } from '../../../components/text';
import { space } from '../../../core/theme';
import { retryOutgoing } from '../outbox/outbox';
import type { Outgoing } from '../outbox/outgoing';
import type { Actions } from './actions';

/** Why a message did not go, and what can still be done with it. */
export function SendProblem({
  message,
  actions,
}: {
  message: Outgoing;
  actions: Actions;
}): ReactNode {
  const { problem } = message;
  if (!problem) return null;

  return (
    <View aria-live="polite" style={styles.problem}>
      <Text variant="small" tone="danger" style={styles.reason}>
        {`Not sent. ${problem.message}`}
      </Text>
      <View style={styles.choices}>
        {problem.canRetry && <TextButton label="Retry" onPress={() => retryOutgoing(message)} />}
        {actions.copy && <TextButton label="Copy" onPress={actions.copy} />}
        <TextButton label="Delete" tone="muted" onPress={actions.delete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { maxWidth: '80%', alignSelf: 'flex-end', alignItems: 'flex-end', marginTop: space.xs },
  reason: { textAlign: 'right' },
  choices: { flexDirection: 'row', gap: space.md },
});
