import { outside } from '@hereabouts/mobile/src/core/outside';
import { useSession } from '@hereabouts/mobile/src/core/session/session-state';
import { syncEntitlement } from '@hereabouts/mobile/src/features/premium/entitlement';
import type { ReactNode } from 'react';
import { expireSubscription, subscribeOnAnotherPhone, usePretendStore } from '../stand-ins/billing';
import { Control, Note, Section } from './controls';

const OUTCOMES = [
  { purchases: 'succeed', label: 'Purchases succeed' },
  { purchases: 'cancel', label: 'Are cancelled' },
  { purchases: 'fail', label: 'Fail' },
] as const;

export function StoreSection(): ReactNode {
  const current = usePretendStore();
  const isPremium = useSession(({ me }) => me?.isPremium);
  const { serverUrl } = outside();

  return (
    <Section title="Pretend store">
      {OUTCOMES.map(({ purchases, label }) => (
        <Control
          key={purchases}
          label={label}
          isOn={purchases === current.purchases}
          onPress={() => usePretendStore.setState({ purchases })}
        />
      ))}
      <Control
        label="Subscribe on another phone, to restore here"
        isOn={current.bought !== null && !current.isOnThisPhone}
        onPress={() => subscribeOnAnotherPhone(serverUrl)}
      />
      <Control
        label="Expire the subscription"
        onPress={() => expireSubscription(serverUrl).then(syncEntitlement)}
      />
      <Note>Premium is {isPremium ? 'on' : 'off'}.</Note>
    </Section>
  );
}
