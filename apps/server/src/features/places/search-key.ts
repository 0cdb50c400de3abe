import anyAscii from 'any-ascii';

/** Lower-case ASCII words, so that "São Paulo", "SAO-PAULO" and " sao paulo 🎉" are one name. */
export function toSearchKey(text: string): string {
  return anyAscii(text.replace(/\p{Symbol}/gu, ' '))
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/^the /, '');
}
