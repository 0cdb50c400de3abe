import { api, type EventView, type Member, type Participant } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { TextButton } from '../../components/button';
import { Card } from '../../components/card';
import { PagedList } from '../../components/layout/paged-list';
import { MemberRow } from '../../components/members/member-row';
import { confirm } from '../../components/overlays/prompts';
import { EmptyState } from '../../components/states/empty-state';
import { useEventUpdates } from '../../core/cache/events';
import { usePages } from '../../core/cache/pages';
import { queryFor, refresh } from '../../core/cache/queries';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { useMe } from '../../core/session/session-state';
import { showDone } from '../../core/toast';
import { dotted } from '../../core/words';
import { CapacityCard } from './capacity-card';
import { changeEvent } from './change-event';

function RemoveButton({ eventId, member }: { eventId: string; member: Member }): ReactNode {
  const isOnline = useIsOnline();
  const params = { id: eventId, userId: member.id };
  const { mutate, isPending } = useMutation({
    mutationFn: () => changeEvent(eventId, call(api.removeParticipant, { params })),
    async onSuccess() {
      showDone(`${member.displayName} was removed`);
      await refresh(api.getParticipants);
    },
  });

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: `Remove ${member.displayName}?`,
      body: 'They’ll be told, lose their seat and the chat, and can’t join this event again.',
      confirmLabel: 'Remove guest',
    });
    if (isSure) mutate();
  }

  return (
    <TextButton
      label="Remove"
      aria-label={`Remove ${member.displayName}`}
      tone="danger"
      disabled={isPending || !isOnline}
      onPress={remove}
    />
  );
}

function GuestRow({ event, guest }: { event: EventView; guest: Participant }): ReactNode {
  const { member, isFriend } = guest;
  const isMe = member.id === useMe().id;
  const canRemove = event.isHost && event.status === 'scheduled' && !isMe;

  return (
    <Card tight>
      <MemberRow
        member={member}
        caption={dotted(member.id === event.host.id && 'Host', isMe && 'You', isFriend && 'Friend')}
        action={canRemove && <RemoveButton key={member.id} eventId={event.id} member={member} />}
      />
    </Card>
  );
}

export function GuestList({ event }: { event: EventView }): ReactNode {
  const { id } = event;
  const query = usePages((offset) =>
    queryFor(api.getParticipants, { params: { id }, query: { offset } }),
  );
  useEventUpdates((eventIds) => eventIds.includes(id) && refresh(api.getParticipants));

  return (
    <PagedList
      query={query}
      toRows={(pages) => pages.flatMap((page) => page.participants)}
      keyExtractor={({ member }) => member.id}
      ListHeaderComponent={<CapacityCard event={event} />}
      empty={<EmptyState icon="people" title="No one is going" />}
      renderItem={({ item }) => <GuestRow event={event} guest={item} />}
    />
  );
}
