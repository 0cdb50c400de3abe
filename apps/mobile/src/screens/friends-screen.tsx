import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipStrip } from '../components/chip';
import { Header } from '../components/header';
import { Screen } from '../components/screen';
import { useMe } from '../core/session-state';
import { space } from '../core/theme';
import { dotted } from '../core/words';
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
  const lists: { name: Shown; label: string }[] = [
    { name: 'friends', label: 'All friends' },
    { name: 'received', label: dotted('Requests', waiting > 0 && String(waiting)) },
    { name: 'sent', label: 'Sent' },
  ];

  return (
    <Screen header={<Header title="Friends" />} footer={!isPremium && <RequestsLeft />}>
      <View role="radiogroup" style={{ marginTop: space.sm }}>
        <ChipStrip>
          {lists.map(({ name, label }) => (
            <Chip
              key={name}
              role="radio"
              label={label}
              selected={name === shown}
              onPress={() => setPicked(name)}
            />
          ))}
        </ChipStrip>
      </View>
      {shown === 'friends' ? <FriendList /> : <RequestList key={shown} direction={shown} />}
    </Screen>
  );
}
