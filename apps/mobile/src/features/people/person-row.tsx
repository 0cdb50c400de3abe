import { type Category, CATEGORY_NAMES, type Person } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { CategoryMark } from '../../components/category';
import { Icon } from '../../components/icon';
import { Avatar } from '../../components/members/avatar';
import { MemberName } from '../../components/members/member-row';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { goTo } from '../../core/routing/navigate';
import { space } from '../../core/theme';
import { counted, describeDistance } from '../../core/words';

function SharedInterests({ interests }: { interests: Category[] }): ReactNode {
  const names = interests.map((interest) => CATEGORY_NAMES[interest]).join(', ');
  return (
    <View accessible role="img" aria-label={`Also likes ${names}`} style={styles.marks}>
      {interests.map((interest) => (
        <CategoryMark key={interest} category={interest} size={24} shape="disc" />
      ))}
    </View>
  );
}

export function PersonRow({ person }: { person: Person }): ReactNode {
  const { id, age, distanceKm, sharedInterests, mutualFriendCount, boosted } = person;

  return (
    <Card tight style={rowStyles.row} onPress={() => goTo('Member', { userId: id })}>
      <Avatar member={person} size={60} />
      <View style={rowStyles.words}>
        <View style={styles.nameLine}>
          <View style={styles.name}>
            <MemberName member={person} age={age} />
          </View>
          {boosted && (
            <View accessible role="img" aria-label="Boosted">
              <Icon name="flash" size={14} tone="accent" />
            </View>
          )}
          <Text variant="small" tone="muted">
            {distanceKm === null ? 'Nearby' : describeDistance(distanceKm)}
          </Text>
        </View>
        <View style={styles.inCommon}>
          {sharedInterests.length > 0 && <SharedInterests interests={sharedInterests} />}
          {mutualFriendCount > 0 && (
            <Text variant="small" tone="muted" style={styles.friends}>
              {counted(mutualFriendCount, 'mutual friend')}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1, marginRight: space.sm },
  inCommon: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  marks: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
  friends: { marginTop: space.xs },
});
