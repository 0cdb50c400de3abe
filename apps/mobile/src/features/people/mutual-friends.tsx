import type { Member } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { TextButton } from '../../components/button';
import { Card, SectionTitle } from '../../components/card';
import { MemberRow } from '../../components/members/member-row';
import { counted } from '../../core/words';

const SHOWN_AT_FIRST = 3;

export function MutualFriends({ friends }: { friends: Member[] }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? friends : friends.slice(0, SHOWN_AT_FIRST);
  if (friends.length === 0) return null;

  return (
    <>
      <SectionTitle>{counted(friends.length, 'mutual friend')}</SectionTitle>
      <Card tight>
        {shown.map((friend) => (
          <MemberRow key={friend.id} member={friend} />
        ))}
        {shown.length < friends.length && (
          <TextButton label="Show all" onPress={() => setShowsAll(true)} />
        )}
      </Card>
    </>
  );
}
