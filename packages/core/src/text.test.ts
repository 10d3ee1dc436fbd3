import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanNote, cleanTreatmentName, countCharacters, limitEdit, readsTheSame } from './text';

const FAMILY = '👨‍👩‍👧‍👦';

describe('typing against a limit', () => {
  test('199 letters and one emoji are 200 characters, accepted whole', () => {
    const note = 'a'.repeat(199) + FAMILY;
    expect(countCharacters(note)).toBe(200);
    expect(limitEdit('', note, 200)).toBe(note);
    expect(cleanNote(note, 200)).toBe(note);
  });

  test.each([
    ['stops at the limit', 'abc', 'abcd', 'abc'],
    ['clips a paste between characters', 'a', `a${FAMILY}🇯🇵${FAMILY}`, `a${FAMILY}🇯🇵`],
    ['keeps the end when typing in the middle', 'ac', 'aXYZc', 'aXc'],
    ['lets an over-long note shrink a little at a time', 'abcdef', 'abdef', 'abdef'],
    ['does not let an over-long note grow', 'abcdef', 'abcdefg', 'abcdef'],
    ['keeps a word of an over-long note that autocorrect replaces', 'abcdef', 'abXYef', 'abXYef'],
  ])('%s', (_, before, after, kept) => expect(limitEdit(before, after, 3)).toBe(kept));

  test('a Japanese word may pass the limit while it is composed and converted', () => {
    expect(limitEdit('今はなみ', '今はなみず', 4)).toBe('今はなみず');
    expect(limitEdit('今はなみず', '今花見図鑑', 4)).toBe('今花見図鑑');
    expect(limitEdit('今はなみ', '今はなみz', 4, true)).toBe('今はなみz');
    expect(limitEdit('今はなみ', '今はなみず', 4, false)).toBe('今はなみ');
    expect(limitEdit('', 'あ'.repeat(250), 200)).toHaveLength(200);
  });

  test('a huge paste is clipped, and a tower of accents refused', () => {
    expect(limitEdit('', 'x'.repeat(20_000_000), 200)).toHaveLength(200);
    expect(limitEdit('', `e${'\u0301'.repeat(100_000)}`, 200)).toBe('');
  });

  test('an insertion never passes the limit or loses what was there', () => {
    const text = fc
      .array(fc.constantFrom('a', 'b', ' ', '鼻', '😴', FAMILY, 'e\u0301'), { maxLength: 6 })
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(text, text, text, (head, typed, tail) => {
        const count = countCharacters(limitEdit(head + tail, head + typed + tail, 12, false));
        expect(count).toBe(Math.min(12, countCharacters(head + typed + tail)));
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

test('a note that outgrew the limit passes until it is edited', () => {
  const long = 'x'.repeat(300);
  expect(cleanNote(long, 200, long)).toBe(long);
  expect(() => cleanNote(long.slice(1), 200, long)).toThrow('tooLong');
});

test('names lose stray spaces, and must be present, short and distinct', () => {
  expect(cleanTreatmentName('\u3000スギ \n 花粉 ', [])).toBe('スギ 花粉');
  expect(() => cleanTreatmentName(' \u3000', [])).toThrow('nameMissing');
  expect(() => cleanTreatmentName('あ'.repeat(41), [])).toThrow('tooLong');
  expect(() => cleanTreatmentName('ＣＥＤＡＲ', ['Cedar'])).toThrow('nameTaken');
});

test('case, spaces and full-width letters read the same', () => {
  expect(readsTheSame('　ｄｅｌ ete ', 'DELETE')).toBe(true);
  expect(readsTheSame('delet', 'DELETE')).toBe(false);
});
