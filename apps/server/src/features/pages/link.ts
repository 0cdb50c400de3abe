import { APP_SCHEME } from '@hereabouts/contract';
import { renderPage } from './layout';

/** Anyone may hold a link, so this reads nothing: not even whether what it leads to exists. */
export function linkPage(title: string, appPath: string): string {
  return renderPage({
    look: 'poster',
    title,
    lead: 'Open this link on a phone that has the Hereabouts app.',
    content: `<a class="button" href="${APP_SCHEME}:/${appPath}">Open in Hereabouts</a>`,
  });
}
