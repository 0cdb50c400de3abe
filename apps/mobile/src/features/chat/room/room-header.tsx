import type { Category, Conversation, EventView, Member } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { CategoryMark } from '../../../components/category';
import { Header } from '../../../components/layout/header';
import { Avatar } from '../../../components/members/avatar';
import { useEvent } from '../../../core/cache/events';
import { goTo } from '../../../core/routing/navigate';
import { describeStart } from '../../../core/time/event-times';
import { useNow } from '../../../core/time/use-now';
import { dotted } from '../../../core/words';

const PICTURE_SIZE = 42;

function describeEvent(event: EventView, now: Date): string {
  if (event.status === 'cancelled') return 'Cancelled';
  if (event.status === 'ended') return dotted('Ended', `${event.participantCount} went`);
  return dotted(describeStart(event, now), `${event.participantCount} going`);
}

function EventHeader(props: { eventId: string; title: string; category: Category }): ReactNode {
  const { eventId, title, category } = props;
  const { data: event } = useEvent(eventId);
  const now = useNow();
  return (
    <Header
      title={title}
      subtitle={event && describeEvent(event, now)}
      picture={<CategoryMark category={category} size={PICTURE_SIZE} />}
      onTitlePress={() => goTo('Event', { eventId })}
    />
  );
}

function DirectHeader({ member }: { member: Member }): ReactNode {
  return (
    <Header
      title={member.displayName}
      subtitle={member.deleted ? undefined : dotted(member.verified && 'Verified', 'View profile')}
      picture={<Avatar member={member} size={PICTURE_SIZE} />}
      onTitlePress={member.deleted ? undefined : () => goTo('Member', { userId: member.id })}
    />
  );
}

/** Leads to the event, or to the other member's profile. */
export function RoomHeader({ conversation }: { conversation?: Conversation }): ReactNode {
  const { eventId, category, member, title = 'Chat' } = conversation ?? {};
  if (member) return <DirectHeader member={member} />;
  if (eventId && category)
    return <EventHeader eventId={eventId} title={title} category={category} />;
  return <Header title={title} />;
}
