import { appPaths, type Notice } from '@hereabouts/contract';
import { outside } from '../../core/outside';
import { openPath } from '../../core/routing/links';
import { navigationRef } from '../../core/routing/navigate';
import { useConnection } from '../../core/server/online';
import { createMemberStore } from '../../core/session/member-stores';
import { showToast } from '../../core/toast';

// How long a push may trail the same notice on the socket.
const ECHO_MS = 10 * 60_000;

interface Showing {
  form: 'toast' | 'banner';
  text: string;
  at: number;
}

const history = createMemberStore<{ showings: Showing[] }>({ showings: [] });

/** A notice can come twice, over the socket and by push. Whichever is first shows it. */
function showOnce({ title, body, path }: Notice, form: Showing['form'], show: () => void): void {
  const text = [title, body, path].join('\n');
  const recent = history.getState().showings.filter(({ at }) => Date.now() - at < ECHO_MS);
  const twin = recent.find((showing) => showing.text === text && showing.form !== form);

  if (twin) {
    history.setState({ showings: recent.filter((showing) => showing !== twin) });
  } else {
    history.setState({ showings: [...recent, { form, text, at: Date.now() }] });
    show();
  }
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
  showOnce(notice, 'toast', () =>
    showToast({ kind: 'notice', title, body, onPress: () => openPath(path) }),
  );
}

export function showAsBanner(notice: Notice): void {
  if (isForOpenRoom(notice)) return;
  showOnce(notice, 'banner', () => outside().notifications.show(notice));
}
