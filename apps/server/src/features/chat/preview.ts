import { CHAT_LIMITS, countCharacters } from '@hereabouts/contract';

const ELLIPSIS = '…';
const graphemes = new Intl.Segmenter();

/** The start of a message, on one line. It never ends inside an emoji or an accented letter. */
export function previewOf(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  if (countCharacters(line) <= CHAT_LIMITS.replyPreview) return line;

  let preview = '';
  for (const { segment } of graphemes.segment(line)) {
    if (countCharacters(preview + segment + ELLIPSIS) > CHAT_LIMITS.replyPreview) break;
    preview += segment;
  }
  return preview + ELLIPSIS;
}
