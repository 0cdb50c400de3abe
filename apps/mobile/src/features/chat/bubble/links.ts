import { LinkifyIt } from 'linkify-it';

// Web and mail addresses only: another scheme could make a stranger's message open any app.
const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

interface TextPart {
  text: string;
  url?: string;
}

/** A message cut into plain stretches and links, which together are the whole text. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    parts.push({ text: text.slice(position, index) }, { text: raw, url });
    position = lastIndex;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text !== '');
}
