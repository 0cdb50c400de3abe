import type { Member } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { rowStyles } from '../../components/row';
import { useFriendActions } from './use-friend-actions';

export function AnswerButtons({ member }: { member: Member }): ReactNode {
  const buttonFor = useFriendActions(member);
  return (
    <View style={rowStyles.row}>
      <Button
        compact
        kind="secondary"
        label="Decline"
        aria-label={`Decline ${member.displayName}`}
        style={rowStyles.words}
        {...buttonFor('decline')}
      />
      <Button
        compact
        label="Accept"
        aria-label={`Accept ${member.displayName}`}
        style={rowStyles.words}
        {...buttonFor('accept')}
      />
    </View>
  );
}
