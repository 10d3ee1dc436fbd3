import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CSV_HEAD, csvRows } from './csv';

const dose = {
  recordType: 'dose',
  date: '2027-01-11',
  time: '08:00',
  treatment: 'Cedar',
  conditionScore: null,
  symptoms: [],
  place: '',
  note: '',
};
const readBack = (row) =>
  parse(CSV_HEAD + csvRows([{ ...dose, ...row }]), { bom: true, columns: true })[0];

test('the file starts with a byte-order mark, and every field is quoted', () => {
  expect(CSV_HEAD + csvRows([{ ...dose, note: 'say "ah"' }])).toBe(
    '\uFEFFrecord_type,date,time,treatment,condition_score,symptoms,note\r\n"dose","2027-01-11","08:00","Cedar","","","say ""ah"""',
  );
});

test('Japanese, a quote, a comma and a line break read back unchanged', () => {
  const note = '鼻水が出た, "少し"\n二行目';
  expect(readBack({ note }).note).toBe(note);
});

test.each(['=', '+', '-', '@', '＝', '\t'])(
  'a note or name that starts with %j stays text',
  (sign) => {
    const text = `${sign}SUM(1,2)\nsecond line`;
    expect(readBack({ note: text, treatment: text })).toMatchObject({
      note: `'${text}`,
      treatment: `'${text}`,
    });
    expect(readBack({ place: text }).note).toBe(`'${text}`);
  },
);

test('any note reads back', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('a', '"', ',', '\n', '\r', ' ', '花', '😴', '=') }),
      (rest) => {
        expect(readBack({ note: `x${rest}` }).note).toBe(`x${rest}`);
      },
    ),
    { seed: 11 },
  );
});
