import { api, type Member } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../components/button';
import { IconButton } from '../components/icon-button';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { showMenu } from '../components/overlays/prompts';
import { Loaded } from '../components/states/loaded';
import { queryFor } from '../core/cache/queries';
import { goTo, useCloseScreen } from '../core/routing/navigate';
import type { ScreenProps } from '../core/routing/routes';
import { useMe } from '../core/session/session-state';
import { FriendshipBar } from '../features/friends/friendship-bar';
import { MemberDetails, MemberSkeleton } from '../features/people/member-details';
import { confirmBlock } from '../features/safety/block';
import { openReport } from '../features/safety/report';

function SafetyMenuButton({ member }: { member: Member }): ReactNode {
  const closeScreen = useCloseScreen();
  const report = (): void =>
    openReport({ targetType: 'user', targetId: member.id, author: member });
  async function block(): Promise<void> {
    if (await confirmBlock(member)) closeScreen();
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More"
      onPress={() =>
        showMenu([
          { icon: 'flag', title: 'Report', danger: true, run: report },
          { icon: 'ban', title: 'Block', danger: true, run: block },
        ])
      }
    />
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactNode {
  const { userId } = route.params;
  const isMe = useMe().id === userId;
  // A cached profile is fetched again all the same, since that is what records the visit.
  const query = useQuery({ ...queryFor(api.getMember, { params: { id: userId } }), staleTime: 0 });
  const member = query.data;

  const header = isMe ? (
    <Header title="Your profile" subtitle="As others see it" />
  ) : (
    <Header
      title={member?.displayName ?? 'Profile'}
      action={member && <SafetyMenuButton member={member} />}
    />
  );
  const footer = isMe ? (
    <Button kind="secondary" label="Edit profile" onPress={() => goTo('EditProfile')} />
  ) : (
    member && <FriendshipBar member={member} />
  );

  return (
    <Screen header={header} footer={footer}>
      <Loaded query={query} skeleton={<MemberSkeleton />}>
        {(profile) => (
          <Scroll onRefresh={query.refetch}>
            <MemberDetails member={profile} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
