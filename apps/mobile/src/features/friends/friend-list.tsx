import { api, type Friend } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { PagedList } from '../../components/layout/paged-list';
import { MemberRow } from '../../components/members/member-row';
import { EmptyState } from '../../components/states/empty-state';
import { usePages } from '../../core/cache/pages';
import { queryFor } from '../../core/cache/queries';
import { goTo, goToTab } from '../../core/routing/navigate';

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
