import { api, type Friend } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { MemberRow } from '../../components/member-row';
import { PagedList } from '../../components/paged-list';
import { goTo, goToTab } from '../../core/navigate';
import { usePages } from '../../core/pages';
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
  const query = usePages((offset) => queryFor(api.getFriends, { query: { offset } }));
  return (
    <PagedList
      query={query}
      toRows={(pages) => pages.flatMap(({ friends }) => friends)}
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
    />
  );
}
