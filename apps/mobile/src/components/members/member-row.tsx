import type { Member } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goTo } from '../../core/routing/navigate';
import { Icon } from '../icon';
import { Chevron, rowStyles } from '../row';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { Avatar } from './avatar';

interface NameProps {
  member: Pick<Member, 'displayName' | 'verified'>;
  age?: number;
}

/** Past this many characters, a name at full size would break in the middle on a small screen. */
const LONG_NAME = 12;

function VerifiedBadge({ size }: { size: number }): ReactNode {
  return (
    <View accessible role="img" aria-label="Verified" style={styles.badge}>
      <Icon name="checkmark-circle" size={size} tone="accent" />
    </View>
  );
}

/** "Maya, 29" and the verified badge. A long name gives way, so age and badge always show. */
export function MemberName({ member, age }: NameProps): ReactNode {
  return (
    <View style={styles.name}>
      <Text variant="strong" numberOfLines={1} style={styles.shrinks}>
        {member.displayName}
      </Text>
      {age !== undefined && <Text variant="strong" style={styles.age}>{`, ${age}`}</Text>}
      {member.verified && <VerifiedBadge size={17} />}
    </View>
  );
}

/** The name at the head of a profile, which is never cut short. */
export function ProfileName(props: Required<NameProps> & { centered?: boolean }): ReactNode {
  const { member, age, centered } = props;
  const variant = member.displayName.length > LONG_NAME ? 'heading' : 'title';

  return (
    <View style={styles.name}>
      <Text variant={variant} centered={centered} style={styles.shrinks}>
        {member.displayName},&nbsp;{age}
      </Text>
      {member.verified && <VerifiedBadge size={24} />}
    </View>
  );
}

interface RowProps {
  member: Member;
  age?: number;
  caption?: string;
  avatarSize?: number;
  /** A control of its own at the end, in place of the chevron. */
  action?: ReactNode;
  /** For a member whose profile the viewer cannot open, such as one they blocked. */
  unlinked?: boolean;
}

/** A member's face and name, leading to their profile. */
export function MemberRow(props: RowProps): ReactNode {
  const { member, age, caption, avatarSize = 44, action, unlinked } = props;
  const hasProfile = !unlinked && !member.deleted;

  return (
    <View style={rowStyles.row}>
      <Tappable
        disabled={!hasProfile}
        onPress={() => goTo('Member', { userId: member.id })}
        style={[rowStyles.row, rowStyles.words]}
      >
        <Avatar member={member} size={avatarSize} />
        <View style={rowStyles.words}>
          <MemberName member={member} age={age} />
          {!!caption && (
            <Text variant="small" tone="muted">
              {caption}
            </Text>
          )}
        </View>
        {hasProfile && !action && <Chevron />}
      </Tappable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  shrinks: { flexShrink: 1 },
  age: { flexShrink: 0 },
  badge: { marginLeft: 5 },
});
