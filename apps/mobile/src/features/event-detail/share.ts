import { appPaths, type EventView } from '@hereabouts/contract';
import { outside } from '../../core/outside';
import { showError } from '../../core/toast';

/** A message travels on, so not even a guest's holds anything about a private event. */
export function shareEvent(event: EventView): void {
  const { serverUrl, system } = outside();
  const name = event.visibility === 'private' ? 'A private event' : `“${event.title}”`;
  system.share(`${name} on Hereabouts: ${serverUrl}${appPaths.event(event.id)}`).catch(showError);
}
