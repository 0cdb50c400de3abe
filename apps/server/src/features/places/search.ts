import { haversineKm, type Point } from '@hereabouts/contract';
import { toSearchKey } from './search-key';
import { allEntries, type Entry } from './table';

// One point is worth ten times the size, or a tenth of the distance.
const FIT_POINTS = { ownName: 1, otherName: 0.5, ownStart: 0, laterWord: -1, otherStart: -2.5 };
const NO_FIT = -Infinity;

/** One way to read a search: a name, then words that narrow down its region or country. */
interface Reading {
  whole: string;
  start: string;
  laterWord: string;
  areaWords: string[];
}

/** A comma is optional, so "paris texas usa" is read three ways. */
function readingsOf(key: string): Reading[] {
  const words = key.split(' ');
  return words.map((_, last) => {
    const name = words.slice(0, last + 1).join(' ');
    const areaWords = words.slice(last + 1).map((word) => ` ${word}`);
    return { whole: `|${name}|`, start: `|${name}`, laterWord: ` ${name}`, areaWords };
  });
}

function fitOf({ keys, area }: Entry, reading: Reading): number {
  if (!reading.areaWords.every((word) => area.keys.includes(word))) return NO_FIT;
  if (keys.startsWith(reading.whole)) return FIT_POINTS.ownName;
  if (keys.includes(reading.whole)) return FIT_POINTS.otherName;
  // Only the last word can be half typed.
  if (reading.areaWords.length > 0) return NO_FIT;

  if (keys.startsWith(reading.start)) return FIT_POINTS.ownStart;
  const ownKey = keys.slice(0, keys.indexOf('|', 1));
  if (ownKey.includes(reading.laterWord)) return FIT_POINTS.laterWord;
  return keys.includes(reading.start) ? FIT_POINTS.otherStart : NO_FIT;
}

// Few enough that every possible shortlist can be kept.
const SHORTLIST_LETTERS = 3;
const shortlists = new Map<string, Entry[]>();

/** The entries with a word that starts with `letters`. */
function shortlistFor(letters: string): Entry[] {
  if (!letters) return allEntries();

  const startsWord = new RegExp(`[| ]${letters}`);
  const shortlist =
    shortlists.get(letters) ??
    shortlistFor(letters.slice(0, -1)).filter(({ keys }) => startsWord.test(keys));
  shortlists.set(letters, shortlist);
  return shortlist;
}

function prominenceOf(entry: Entry, near: Point | undefined): number {
  return Math.log10(entry.size / (near ? 10 + haversineKm(near, entry) : 1));
}

/** Every entry that matches `text`, best first. */
export function findByName(text: string, near: Point | undefined): Entry[] {
  const key = toSearchKey(text);
  if (!key) return [];
  const readings = readingsOf(key);
  const [firstWord = ''] = key.split(' ');

  const matches: { entry: Entry; score: number }[] = [];
  for (const entry of shortlistFor(firstWord.slice(0, SHORTLIST_LETTERS))) {
    const fit = readings.reduce((best, reading) => Math.max(best, fitOf(entry, reading)), NO_FIT);
    if (fit !== NO_FIT) matches.push({ entry, score: fit + prominenceOf(entry, near) });
  }
  return matches.sort((a, b) => b.score - a.score).map(({ entry }) => entry);
}
