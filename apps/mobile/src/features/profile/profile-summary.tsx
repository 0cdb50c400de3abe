import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { CategoryChip } from '../../components/category';
import { ChipCloud } from '../../components/chip';
import { Avatar } from '../../components/members/avatar';
import { ProfileName } from '../../components/members/member-row';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { goTo } from '../../core/routing/navigate';
import { useMe } from '../../core/session/session-state';

export function ProfileSummary(): ReactNode {
  const { id, displayName, age, bio, photoUrls, interests, verification } = useMe();
  const member = {
    displayName,
    photoUrl: photoUrls[0] ?? null,
    verified: verification === 'verified',
  };

  return (
    <View style={styles.summary}>
      <Tappable
        aria-label="See your profile as others do"
        onPress={() => goTo('Member', { userId: id })}
      >
        <Avatar member={member} size={104} />
      </Tappable>
      <ProfileName centered member={member} age={age} />
      {!!bio && (
        <Text tone="muted" centered numberOfLines={3}>
          {bio}
        </Text>
      )}
      <ChipCloud style={styles.interests}>
        {interests.map((interest) => (
          <CategoryChip key={interest} category={interest} />
        ))}
      </ChipCloud>
      <Button
        compact
        kind="secondary"
        label="Edit profile"
        style={styles.edit}
        onPress={() => goTo('EditProfile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6 },
  interests: { justifyContent: 'center' },
  edit: { minWidth: 160 },
});
