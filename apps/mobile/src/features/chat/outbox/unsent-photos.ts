import { outside } from '../../../core/outside';
import { useDrafts } from '../composer/drafts';
import { useOutbox } from './outbox';

function wantedNames(): string[] {
  const unsent = [...Object.values(useDrafts.getState()), ...useOutbox.getState().messages];
  return unsent.flatMap(({ photo }) => (photo ? [photo.name] : []));
}

/** Deletes each kept photo as soon as no draft or unsent message holds it, at sign-out too. */
export function keepPhotosTidy(): () => void {
  let keptCount = Infinity;

  function tidy(): void {
    const names = wantedNames();
    if (names.length !== keptCount) outside().keptPhotos.keepOnly(names);
    keptCount = names.length;
  }

  tidy();
  const stops = [useDrafts.subscribe(tidy), useOutbox.subscribe(tidy)];
  return () => stops.forEach((stop) => stop());
}
