import { LinkifyIt } from 'linkify-it';

// Web and mail addresses only: another scheme could make a stranger's message open any app.
const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

interface TextPart {
  text: string;
  url?: string;
}

/** A keyboard capitalises "Https" at the start of a message, and Android would not open that. */
function withLowerCaseScheme(url: string): string {
  return url.replace(/^\w+:/, (scheme) => scheme.toLowerCase());
}

/** A message cut into plain stretches and links, which together are the whole text. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    parts.push({ text: text.slice(position, index) }, { text: raw, url: withLowerCaseScheme(url) });
    position = lastIndex;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text !== '');
}
