import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { CategoryMark } from '../../components/category';
import { MemberRow } from '../../components/members/member-row';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { space } from '../../core/theme';
import { counted, describeAgo, dotted } from '../../core/words';
import { AnswerButtons } from './answer-buttons';
import { NoteBubble } from './note-bubble';
import type { Answer, RequestRow } from './request-rows';
import { StandingLabel } from './standing-label';
import { describeSharedInterests } from './words';

const MARKS_SHOWN = 3;

const OUTCOMES = {
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'going' },
  declined: { label: 'Declined', icon: 'remove-circle', tone: 'muted' },
} as const;

interface Props {
  event: EventView;
  request: RequestRow;
  now: Date;
  onAnswered: (answer: Answer) => void;
}

export function RequestCard({ event, request, now, onAnswered }: Props): ReactNode {
  const { member, age, mutualFriendCount, sharedInterests, note, answer } = request;
  const caption = dotted(
    mutualFriendCount > 0 && counted(mutualFriendCount, 'mutual friend'),
    `Asked ${describeAgo(request.requestedAt, now)}`,
  );

  return (
    <Card>
      <MemberRow member={member} age={age} caption={caption} avatarSize={52} />
      {sharedInterests.length > 0 && (
        <View style={styles.interests}>
          {sharedInterests.slice(0, MARKS_SHOWN).map((interest) => (
            <CategoryMark key={interest} category={interest} size={24} shape="disc" />
          ))}
          <Text variant="small" tone="muted" style={styles.interestNames}>
            {describeSharedInterests(request)}
          </Text>
        </View>
      )}
      {note && <NoteBubble note={note} />}
      {answer ? (
        <View style={[rowStyles.row, styles.outcome]}>
          <StandingLabel standing={OUTCOMES[answer]} variant="strong" />
        </View>
      ) : (
        // The list reuses its rows, and the key keeps one member's spinner off the next.
        <AnswerButtons key={member.id} event={event} member={member} onAnswered={onAnswered} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  interests: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  interestNames: { flex: 1, marginLeft: space.xs },
  outcome: { justifyContent: 'center' },
});
