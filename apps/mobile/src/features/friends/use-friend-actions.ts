import { api, type Friendship, type Member } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { confirm } from '../../components/overlays/prompts';
import { queryClient, queryFor } from '../../core/cache/queries';
import { goTo } from '../../core/routing/navigate';
import { hasCode } from '../../core/server/failure';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { showDone, showError } from '../../core/toast';
import { refreshFriendships } from './use-friend-sync';

const ANSWERS = {
  accept: api.acceptFriend,
  decline: api.declineFriend,
  cancel: api.cancelFriendRequest,
  unfriend: api.unfriend,
};
type FriendAction = 'request' | keyof typeof ANSWERS;

function send(action: FriendAction, id: string): Promise<{ friendship: Friendship }> {
  if (action === 'request') return call(api.requestFriend, { body: { userId: id } });
  return call(ANSWERS[action], { params: { id } });
}

function showOutcome({ id, displayName }: Member, friendship: Friendship): void {
  const { queryKey } = queryFor(api.getMember, { params: { id } });
  queryClient.setQueryData(queryKey, (profile) => profile && { ...profile, friendship });
  if (friendship === 'friends') showDone(`You and ${displayName} are friends`);
}

function confirmUnfriend({ displayName }: Member): Promise<boolean> {
  return confirm({
    title: `Unfriend ${displayName}?`,
    body: 'You can both still read your chat, but not write in it. They aren’t told.',
    confirmLabel: 'Unfriend',
  });
}

interface ActionButton {
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Gives the props of the button for each thing that the viewer can do about `member`. */
export function useFriendActions(member: Member): (action: FriendAction) => ActionButton {
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: FriendAction) => send(action, member.id),
    onSuccess: ({ friendship }) => showOutcome(member, friendship),
    onError(error) {
      if (hasCode(error, 'friend_request_limit')) goTo('Paywall', { benefit: 'requests' });
      else showError(error);
    },
    onSettled: () => void refreshFriendships(),
  });

  return (action) => ({
    busy: isPending && variables === action,
    disabled: !isOnline || (isPending && variables !== action),
    async onPress() {
      if (action === 'unfriend' && !(await confirmUnfriend(member))) return;
      void selectionAsync();
      mutate(action);
    },
  });
}
