import { appPaths, type Notice } from '@hereabouts/contract';
import { openPath } from '../../core/links';
import { createMemberStore } from '../../core/member-stores';
import { navigationRef } from '../../core/navigate';
import { useConnection } from '../../core/online';
import { outside } from '../../core/outside';
import { showToast } from '../../core/toast';

// A notice can come twice, over the socket and by push. Whichever is first shows it.
const ECHO_MS = 60_000;

const shownLately = createMemberStore<{ notices: { text: string; at: number }[] }>({ notices: [] });

function showOnce({ title, body, path }: Notice, show: () => void): void {
  const text = [title, body, path].join('\n');
  const lately = shownLately.getState().notices.filter(({ at }) => Date.now() - at < ECHO_MS);
  if (lately.some((shown) => shown.text === text)) return;

  shownLately.setState({ notices: [...lately, { text, at: Date.now() }] });
  show();
}

function isForOpenRoom({ path }: Notice): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    useConnection.getState().isForeground &&
    route?.name === 'Chat' &&
    path === appPaths.chat(route.params.conversationId)
  );
}

export function showAsToast(notice: Notice): void {
  // In the background no one would see it, and it would silence the push.
  if (!useConnection.getState().isForeground || isForOpenRoom(notice)) return;
  const { title, body, path } = notice;
  showOnce(notice, () => showToast({ kind: 'notice', title, body, onPress: () => openPath(path) }));
}

export function showAsBanner(notice: Notice): void {
  if (!isForOpenRoom(notice)) showOnce(notice, () => outside().notifications.show(notice));
}
