import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Refusal, type FieldName } from './refusal';

export const NAME_LIMIT = 40;
export const PLACE_LIMIT = 60;

/** Kana run longer than the kanji they become, so a word being composed may pass a limit. */
const COMPOSITION_ROOM = 30;
/** Twice the longest emoji. It stops one "character" made of a million accents. */
const MOST_UNITS_PER_CHARACTER = 32;

/** Reads no further than it must, so a huge paste costs no more than a full field. */
function firstCharacters(text: string, count: number): string[] {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length >= count) break;
    characters.push(character);
  }
  return characters;
}

/** Counts what a person sees as one character. */
export function countCharacters(text: string): number {
  return firstCharacters(text, Infinity).length;
}

function fits(text: string, limit: number): boolean {
  if (text.length <= limit) return true;
  if (text.length > limit * MOST_UNITS_PER_CHARACTER) return false;
  return firstCharacters(text, limit + 1).length <= limit;
}

function splitEdit(before: string, after: string): { head: string; typed: string; tail: string } {
  const characters = firstCharacters(before, Infinity);
  let start = 0;
  let end = after.length;
  let kept = 0;
  for (const character of characters) {
    if (!after.startsWith(character, start)) break;
    start += character.length;
    kept += 1;
  }
  for (const character of characters.slice(kept).reverse()) {
    if (end - character.length < start || !after.endsWith(character, end)) break;
    end -= character.length;
  }
  return { head: after.slice(0, start), typed: after.slice(start, end), tail: after.slice(end) };
}

/**
 * What a field holds after an edit. Only newly typed text is ever dropped, never what was there.
 * Phones do not say whether a word is being composed: there, trailing kana stand for `composing`.
 */
export function limitEdit(
  before: string,
  after: string,
  limit: number,
  composing?: boolean,
): string {
  if (fits(after, limit) || fits(after, countCharacters(before))) return after;
  const { head, typed, tail } = splitEdit(before, after);
  const converting = typed !== '' && head + tail !== before && /[ぁ-ヿ一-鿿]/.test(typed);
  const inComposition = composing ?? (converting || /[ぁ-ゖーａ-ｚ]$/.test(typed));
  if (inComposition && fits(after, limit + COMPOSITION_ROOM)) return after;

  const room = limit - countCharacters(head + tail);
  const clipped = head + firstCharacters(typed, room).join('') + tail;
  return fits(clipped, limit) ? clipped : head + tail;
}

function cleanText(text: string, limit: number, field: FieldName): string {
  // SQLite's text functions end a string at its first NUL.
  const cleaned = text.replaceAll('\0', '').trim();
  if (!fits(cleaned, limit)) throw new Refusal('tooLong', field, limit);
  return cleaned;
}

/** A stored note that outgrew the limit by a downgrade passes for as long as it is left alone. */
export function cleanNote(text: string, limit: number, stored?: string): string {
  return text === stored ? text : cleanText(text, limit, 'note');
}

const onOneLine = (text: string): string => text.replace(/\s+/g, ' ');

export function cleanPlace(text: string): string {
  return cleanText(onOneLine(text), PLACE_LIMIT, 'place');
}

export function cleanTreatmentName(text: string, namesInUse: string[]): string {
  const name = cleanText(onOneLine(text), NAME_LIMIT, 'name');
  if (name === '') throw new Refusal('nameMissing', 'name');
  if (namesInUse.some((other) => readsTheSame(other, name))) throw new Refusal('nameTaken', 'name');
  return name;
}

/** Equal but for letter case, spaces and full-width forms. */
export function readsTheSame(first: string, second: string): boolean {
  const fold = (text: string): string => text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
  return fold(first) === fold(second);
}
