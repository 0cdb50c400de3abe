import type { Member } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, themedStyles } from '../../core/theme';
import { Photo } from '../photo';
import { Text } from '../text';

type Face = Pick<Member, 'displayName' | 'photoUrl'>;

export function Avatar({ member, size }: { member: Face; size: number }): ReactNode {
  const styles = useStyles();
  const [initial = ''] = member.displayName;

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="strong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
      {member.photoUrl && (
        <Photo url={member.photoUrl} size="thumbnail" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** Overlapping faces, for use on a card. */
export function AvatarStack({ members, size }: { members: Member[]; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {members.map((member, index) => (
        <View key={member.id} style={[styles.ring, index > 0 && { marginLeft: -size * 0.3 }]}>
          <Avatar member={member} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  stack: { flexDirection: 'row' },
  ring: { padding: 1.5, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
