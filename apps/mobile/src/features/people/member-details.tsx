import type { MemberProfile } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../components/card';
import { CategoryChip } from '../../components/category';
import { ChipCloud } from '../../components/chip';
import { EventRow } from '../../components/events/event-row';
import { ProfileName } from '../../components/members/member-row';
import { Bone, Skeleton } from '../../components/states/skeleton';
import { Text } from '../../components/text';
import { goTo } from '../../core/routing/navigate';
import { space } from '../../core/theme';
import { describeStart } from '../../core/time/event-times';
import { useNow } from '../../core/time/use-now';
import { dotted } from '../../core/words';
import { MutualFriends } from './mutual-friends';
import { PhotoGallery } from './photo-gallery';

export function MemberSkeleton(): ReactNode {
  return (
    <Skeleton style={{ gap: space.gutter, padding: space.gutter }}>
      <Bone width="100%" height={280} />
      <Bone width="55%" height={28} />
      <Bone width="85%" height={14} />
    </Skeleton>
  );
}

export function MemberDetails({ member }: { member: MemberProfile }): ReactNode {
  const { age, bio, interests, mutualFriends, events } = member;
  const now = useNow();

  return (
    <>
      <PhotoGallery member={member} />
      <ProfileName member={member} age={age} />
      {!!bio && <Text tone="muted">{bio}</Text>}
      {interests.length > 0 && (
        <ChipCloud>
          {interests.map((interest) => (
            <CategoryChip key={interest} category={interest} />
          ))}
        </ChipCloud>
      )}
      <MutualFriends friends={mutualFriends} />
      {events.length > 0 && <SectionTitle>Hosting soon</SectionTitle>}
      {events.map((event) => (
        <EventRow
          key={event.id}
          category={event.category}
          title={event.title}
          caption={dotted(describeStart(event, now), event.placeName)}
          onPress={() => goTo('Event', { eventId: event.id })}
        />
      ))}
    </>
  );
}
