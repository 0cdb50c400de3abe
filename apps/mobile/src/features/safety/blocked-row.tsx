import { api, type Member } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { MemberRow } from '../../components/members/member-row';
import { confirm } from '../../components/overlays/prompts';
import { rowStyles } from '../../components/row';
import { refresh } from '../../core/cache/queries';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { useNow } from '../../core/time/use-now';
import { showDone } from '../../core/toast';
import { describeAgo } from '../../core/words';
import { openReport } from './report';

interface Props {
  member: Member;
  blockedAt: string;
}

export function BlockedRow({ member, blockedAt }: Props): ReactNode {
  const now = useNow();
  const isOnline = useIsOnline();
  const unblock = useMutation({
    mutationFn: () => call(api.unblockMember, { params: { userId: member.id } }),
    async onSuccess() {
      showDone(`${member.displayName} is unblocked`);
      await refresh(api.getBlocked);
    },
  });

  async function askToUnblock(): Promise<void> {
    const isSure = await confirm({
      title: `Unblock ${member.displayName}?`,
      body: 'You’ll be able to see each other again. A friendship or a seat at an event doesn’t come back.',
      confirmLabel: 'Unblock',
    });
    if (isSure) unblock.mutate();
  }

  return (
    <Card>
      <MemberRow unlinked member={member} caption={`Blocked ${describeAgo(blockedAt, now)}`} />
      <View style={rowStyles.row}>
        <Button
          compact
          kind="secondary"
          label="Report"
          aria-label={`Report ${member.displayName}`}
          style={rowStyles.words}
          onPress={() => openReport({ targetType: 'user', targetId: member.id, author: member })}
        />
        <Button
          compact
          kind="secondary"
          label="Unblock"
          aria-label={`Unblock ${member.displayName}`}
          busy={unblock.isPending}
          disabled={!isOnline}
          style={rowStyles.words}
          onPress={askToUnblock}
        />
      </View>
    </Card>
  );
}
