import { api, type FriendRequest, type RequestDirection } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { PagedList } from '../../components/layout/paged-list';
import { MemberRow } from '../../components/members/member-row';
import { EmptyState } from '../../components/states/empty-state';
import { usePages } from '../../core/cache/pages';
import { queryFor } from '../../core/cache/queries';
import { counted } from '../../core/words';
import { AnswerButtons } from './answer-buttons';
import { FIND_PEOPLE } from './friend-list';
import { useFriendActions } from './use-friend-actions';

function ReceivedRow({ member, mutualFriendCount }: FriendRequest): ReactNode {
  const caption =
    mutualFriendCount > 0 ? counted(mutualFriendCount, 'mutual friend') : 'Wants to be friends';
  return (
    <Card>
      <MemberRow member={member} caption={caption} avatarSize={52} />
      <AnswerButtons member={member} />
    </Card>
  );
}

function SentRow({ member }: FriendRequest): ReactNode {
  const buttonFor = useFriendActions(member);
  const cancel = (
    <Button
      compact
      kind="secondary"
      label="Cancel"
      aria-label={`Cancel request to ${member.displayName}`}
      {...buttonFor('cancel')}
    />
  );
  return (
    <Card tight>
      <MemberRow member={member} caption="Pending" action={cancel} />
    </Card>
  );
}

const DIRECTIONS = {
  received: {
    RequestRow: ReceivedRow,
    title: 'No requests for you',
    body: 'When someone asks to be friends, you can answer here.',
  },
  sent: {
    RequestRow: SentRow,
    title: 'No requests waiting',
    body: 'The requests that you send stay here until they’re answered.',
  },
};

export function RequestList({ direction }: { direction: RequestDirection }): ReactNode {
  const query = usePages((offset) =>
    queryFor(api.getFriendRequests, { query: { direction, offset } }),
  );
  const { RequestRow, ...whenEmpty } = DIRECTIONS[direction];

  return (
    <PagedList
      query={query}
      toRows={(pages) => pages.flatMap(({ requests }) => requests)}
      keyExtractor={({ member }) => member.id}
      // The key stops a recycled row from inheriting another's answer in progress.
      renderItem={({ item }) => <RequestRow key={item.member.id} {...item} />}
      empty={<EmptyState icon="person-add" action={FIND_PEOPLE} {...whenEmpty} />}
    />
  );
}
