import { api } from '@hereabouts/contract';
import { useEffect } from 'react';
import { outside } from '../../core/outside';
import { openPath } from '../../core/routing/links';
import { call } from '../../core/server/http';
import { useCatchUp, useServerEvent } from '../../core/server/live';
import { useSession } from '../../core/session/session-state';
import { showAsBanner, showAsToast } from './show-notice';
import { useReminders } from './use-reminders';

function registerForPush(): void {
  outside()
    .push?.register()
    .then((body) => call(api.registerPushToken, { body }))
    // The next catch-up registers again.
    .catch(() => undefined);
}

/** Not on unmount: reminders must outlive a closed app. */
function clearWhenSessionEnds(): () => void {
  return useSession.subscribe(({ stage }) => {
    if (stage === 'guest' || stage === 'suspended') void outside().notifications.clear();
  });
}

/** Tells the member what happens, whichever screen is open, and opens what they tap. */
export function useNotices(): void {
  useServerEvent('notice', showAsToast);
  useCatchUp(registerForPush);
  useEffect(() => outside().push?.onReceive(showAsBanner), []);
  useEffect(() => outside().notifications.onTap(openPath), []);
  useEffect(() => clearWhenSessionEnds(), []);
  useReminders();
}
