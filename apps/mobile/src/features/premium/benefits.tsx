import { BOOST_LIMITS, FRIEND_LIMITS, PEOPLE_LIMITS } from '@hereabouts/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, SectionTitle } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { useIsTallScreen } from '../../components/layout/use-is-tall-screen';
import { Row } from '../../components/row';
import { Text } from '../../components/text';
import type { PremiumBenefit } from '../../core/routing/routes';
import { radius, space, themes } from '../../core/theme';

const BENEFITS: Record<PremiumBenefit, { icon: IconName; title: string; caption: string }> = {
  people: {
    icon: 'people',
    title: 'See everyone nearby',
    caption: `The whole list, not just the first ${PEOPLE_LIMITS.freeRows}`,
  },
  visitors: { icon: 'eye', title: 'See who visited you', caption: 'Know who opened your profile' },
  requests: {
    icon: 'person-add',
    title: 'Unlimited friend requests',
    caption: `Free members send ${FRIEND_LIMITS.freeRequests} a week`,
  },
  receipts: {
    icon: 'checkmark-done',
    title: 'Read receipts',
    caption: 'Know when your messages are seen',
  },
  boost: {
    icon: 'flash',
    title: 'A boost every day',
    caption: `Be first in People for ${BOOST_LIMITS.minutes} minutes`,
  },
};

/** All five, with the one that the member came for at the top. */
export function Benefits({ leading }: { leading: PremiumBenefit }): ReactNode {
  const isTallScreen = useIsTallScreen();
  const lead = BENEFITS[leading];
  const others = Object.values(BENEFITS).filter((benefit) => benefit !== lead);

  return (
    <>
      <LinearGradient
        colors={[themes.light.colors.fill, themes.light.categories.nightlife]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.hero, !isTallScreen && styles.lowHero]}
      >
        <View style={styles.watermark}>
          <Icon name={lead.icon} size={150} tone="onFill" />
        </View>
        <Text variant={isTallScreen ? 'title' : 'heading'} tone="onFill">
          {lead.title}
        </Text>
        <Text tone="onFill">{lead.caption}</Text>
      </LinearGradient>
      <SectionTitle>Also in Premium</SectionTitle>
      <Card>
        {others.map((benefit) => (
          <Row key={benefit.title} {...benefit} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.xs,
    overflow: 'hidden',
    padding: space.lg,
    paddingTop: 2 * space.lg,
    borderRadius: radius.sheet,
  },
  lowHero: { paddingTop: space.md, paddingBottom: space.md },
  watermark: {
    position: 'absolute',
    top: -space.xl,
    right: -space.lg,
    opacity: 0.14,
    transform: [{ rotate: '-12deg' }],
  },
});
