import { api, type FriendCounts } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CountBadge } from '../../components/count-badge';
import { Row } from '../../components/row';
import { queryFor } from '../../core/cache/queries';
import { goTo } from '../../core/routing/navigate';
import { counted, dotted } from '../../core/words';

function describeFriends({ friendCount, receivedCount }: FriendCounts): string {
  return dotted(
    friendCount > 0 ? counted(friendCount, 'friend') : 'None yet',
    receivedCount > 0 && counted(receivedCount, 'request'),
  );
}

export function FriendsRow(): ReactNode {
  const { data } = useQuery(queryFor(api.getFriendCounts));
  return (
    <Row
      icon="people"
      title="Friends"
      caption={data && describeFriends(data)}
      trailing={<CountBadge count={data?.receivedCount ?? 0} />}
      onPress={() => goTo('Friends')}
    />
  );
}
