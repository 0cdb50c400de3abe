import { api, type Friend } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { List } from '../../components/list';
import { Loaded } from '../../components/loaded';
import { MemberRow } from '../../components/member-row';
import { goTo, goToTab } from '../../core/navigate';
import { queryFor } from '../../core/queries';

export const FIND_PEOPLE = { label: 'See who’s nearby', onPress: (): void => goToTab('People') };

function FriendRow({ member, conversationId }: Friend): ReactNode {
  const message = conversationId && (
    <IconButton
      kind="raised"
      icon="chatbubble-outline"
      label={`Message ${member.displayName}`}
      onPress={() => goTo('Chat', { conversationId })}
    />
  );
  return (
    <Card tight>
      <MemberRow member={member} action={message} />
    </Card>
  );
}

export function FriendList(): ReactNode {
  const query = useQuery(queryFor(api.getFriends));
  return (
    <Loaded query={query}>
      {({ friends }) => (
        <List
          data={friends}
          keyExtractor={({ member }) => member.id}
          renderItem={({ item }) => <FriendRow {...item} />}
          empty={
            <EmptyState
              icon="people"
              title="No friends yet"
              body="Friends can message each other, and stand out on the events they join."
              action={FIND_PEOPLE}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </Loaded>
  );
}
