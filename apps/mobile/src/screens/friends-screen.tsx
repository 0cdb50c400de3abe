import { type ReactNode, useState } from 'react';
import { ChipTabs } from '../components/chip-tabs';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { useMe } from '../core/session/session-state';
import { FriendList } from '../features/friends/friend-list';
import { RequestList } from '../features/friends/request-list';
import { RequestsLeft } from '../features/friends/requests-left';
import { useFriendRequestCount } from '../features/friends/use-friend-request-count';

type Shown = 'friends' | 'received' | 'sent';

export function FriendsScreen(): ReactNode {
  const { isPremium } = useMe();
  const waiting = useFriendRequestCount();
  const [picked, setPicked] = useState<Shown>();
  const shown = picked ?? (waiting > 0 ? 'received' : 'friends');
  const tabs = [
    { name: 'friends', label: 'All friends' },
    { name: 'received', label: 'Requests', waiting },
    { name: 'sent', label: 'Sent' },
  ] as const;

  return (
    <Screen header={<Header title="Friends" />} footer={!isPremium && <RequestsLeft />}>
      <ChipTabs tabs={tabs} shown={shown} onShow={setPicked} />
      {shown === 'friends' ? <FriendList /> : <RequestList key={shown} direction={shown} />}
    </Screen>
  );
}
