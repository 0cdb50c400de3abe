import { z } from 'zod';

export interface Length {
  min?: number;
  max: number;
}

// With the `u` flag this range matches only half of a pair, which PostgreSQL cannot store.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;
const NOTHING_TO_SEE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const LINE_BREAK = /\r\n|[\r\u2028\u2029]/g;
const EMPTY_LINES = /\n\s*\n/g;

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isBlank(text: string): boolean {
  return NOTHING_TO_SEE.test(text);
}

/** Number pads in some languages type Arabic, Persian or full-width digits. */
export function withPlainDigits(text: string): string {
  // Each of these sets starts at a multiple of 16.
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}

export function digitsOf(text: string): string {
  return withPlainDigits(text).replace(/\D/g, '');
}

function tidy(text: string): string {
  return isBlank(text) ? '' : text.normalize('NFC').trim();
}

function isStorable(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

function withLength(text: z.ZodString, { min = 0, max }: Length): z.ZodString {
  const tooShort = min === 1 ? 'This can’t be empty' : `Use at least ${min} characters`;
  return text
    .refine(isStorable, 'This has a character that can’t be saved')
    .overwrite(tidy)
    .refine((value) => countCharacters(value) >= min, tooShort)
    .refine((value) => countCharacters(value) <= max, `Use ${max} characters or fewer`)
    .meta({ minLength: min, maxLength: max });
}

/** A name or title: any run of white space becomes one space. */
export function lineSchema(length: Length): z.ZodString {
  return withLength(
    z.string().overwrite((text) => text.replace(/\s+/g, ' ')),
    length,
  );
}

/** Free text. It keeps its line breaks, but a run of empty lines cannot push the screen apart. */
export function paragraphSchema(length: Length): z.ZodString {
  return withLength(
    z.string().overwrite((text) => text.replace(LINE_BREAK, '\n').replace(EMPTY_LINES, '\n\n')),
    length,
  );
}
