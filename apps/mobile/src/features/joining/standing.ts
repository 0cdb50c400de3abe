import { type EventView, isFull } from '@hereabouts/contract';
import type { IconName } from '../../components/icon';
import type { Tone } from '../../core/theme';

/** Where the member stands with an event. */
export interface Standing {
  label: string;
  /** As a row of Plans says it. */
  shortLabel: string;
  icon: IconName;
  tone: Tone;
}

function standing(icon: IconName, tone: Tone, label: string, shortLabel = label): Standing {
  return { icon, tone, label, shortLabel };
}

/** Null for a member who is free to join, seats allowing. */
export function standingOf(event: EventView): Standing | null {
  if (event.status === 'cancelled') return standing('close-circle', 'danger', 'Cancelled');
  if (event.status === 'ended') return standing('flag', 'muted', 'Ended');
  if (event.isHost) return standing('star', 'accent', 'You’re hosting', 'Hosting');

  switch (event.participation) {
    case 'joined':
      return standing('checkmark-circle', 'going', 'You’re in', 'Going');
    case 'requested': {
      const label = isFull(event) ? 'Full, still waiting' : `Waiting for ${event.host.displayName}`;
      return standing('hourglass', 'waiting', label, 'Requested');
    }
    case 'declined':
      return standing('remove-circle', 'muted', 'Not accepted');
    case 'removed':
      return standing('remove-circle', 'muted', 'Removed by the host');
    default:
      return null;
  }
}

/** What the large button does. It never gives anything up, so a second tap on Join is safe. */
export function mainActionOf(event: EventView): 'chat' | 'note' | 'join' | null {
  if (event.participation === 'joined') return 'chat';
  if (event.status !== 'scheduled') return null;
  if (event.participation === 'requested') return 'note';
  return standingOf(event) ? null : 'join';
}

interface WayOut {
  label: string;
  /** Asked first, when what the member gives up may be hard to get back. */
  question: { title: string; body: string; confirmLabel: string; cancelLabel: string } | null;
}

const LEAVING = { title: 'Leave this event?', confirmLabel: 'Leave event', cancelLabel: 'Stay' };

const QUESTIONS = {
  leavePrivate: {
    ...LEAVING,
    body: 'You’ll lose the address and the chat, and the host would have to approve you again.',
  },
  leaveFull: { ...LEAVING, body: 'It’s full, so someone else may take your seat right away.' },
  withdrawFull: {
    title: 'Withdraw your request?',
    body: 'You can’t ask again while the event is full.',
    confirmLabel: 'Withdraw request',
    cancelLabel: 'Keep waiting',
  },
};

export function wayOutOf(event: EventView): WayOut | null {
  if (event.status !== 'scheduled' || event.isHost) return null;
  if (event.participation === 'requested') {
    return { label: 'Withdraw', question: isFull(event) ? QUESTIONS.withdrawFull : null };
  }
  if (event.participation !== 'joined') return null;
  if (event.visibility === 'private') return { label: 'Leave', question: QUESTIONS.leavePrivate };
  return { label: 'Leave', question: isFull(event) ? QUESTIONS.leaveFull : null };
}
