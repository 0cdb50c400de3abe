import { api, type Suspension } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { MemberRow } from '../../components/members/member-row';
import { confirm } from '../../components/overlays/prompts';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { useNow } from '../../core/time/use-now';
import { describeAgo, dotted } from '../../core/words';
import { useDecision } from './queues';

export function SuspendedRow({ member, moderator, suspendedAt }: Suspension): ReactNode {
  const now = useNow();
  const isOnline = useIsOnline();
  const lift = useDecision(
    (userId: string) => call(api.liftSuspension, { params: { userId } }),
    () => 'Suspension lifted',
  );

  async function askToLift(): Promise<void> {
    const isSure = await confirm({
      title: `Let ${member.displayName} back in?`,
      body: 'Their profile and messages will show again. Their seats and hidden events don’t come back.',
      confirmLabel: 'Lift suspension',
    });
    if (isSure) lift.mutate(member.id);
  }

  return (
    <Card tight>
      <MemberRow
        unlinked
        member={member}
        caption={dotted(`By ${moderator.displayName}`, describeAgo(suspendedAt, now))}
        action={
          <Button
            compact
            kind="secondary"
            label="Lift"
            aria-label={`Lift the suspension of ${member.displayName}`}
            busy={lift.isPending}
            disabled={!isOnline}
            onPress={askToLift}
          />
        }
      />
    </Card>
  );
}
