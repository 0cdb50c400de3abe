import type { Member } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../core/theme';
import { Icon, type IconName } from '../icon';
import { Avatar } from './avatar';

interface Props {
  member: Pick<Member, 'displayName' | 'photoUrl'>;
  mark: IconName;
  /** Fills the inner ring, for something that is in force. */
  lit?: boolean;
}

/** A large face in two rings, for a screen that is about the member. */
export function Portrait({ member, mark, lit }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, styles.outerRing]}>
      <View style={[styles.ring, lit && styles.lit]}>
        <View style={styles.ground}>
          <Avatar member={member} size={128} />
        </View>
        <View style={styles.mark}>
          <Icon name={mark} size={22} tone="onFill" />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.tint },
  outerRing: { alignSelf: 'center', marginBottom: space.sm },
  lit: { backgroundColor: colors.fill },
  // An initial lies on a see-through tint, and could not be read over the rings.
  ground: { borderRadius: radius.pill, backgroundColor: colors.page },
  mark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.fill,
  },
}));
