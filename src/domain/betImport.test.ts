import * as fc from 'fast-check';

import { betsArbitrary, PROPERTY_OPTIONS } from '../../test/domain/arbitraries';
import { buildBets, buildPicks, buildPleno, buildShapePicks } from '../../test/domain/builders';
import { parseImportText } from './betImport';
import { formatBetLines } from './betLines';
import { countBets, listColumns } from './picks';
import { applyReduction, reducePicks } from './reductions';
import { formatShareCode } from './shareCode';

const COLUMN = '21X1122111X212';
const OTHER_COLUMN = '1XX1122111X212';
const MATCHDAY_ID = '2026-27-23';

function parseCoupons(text: string) {
  const result = parseImportText(text);
  if ('error' in result) throw new Error(`parseImportText failed: ${JSON.stringify(result.error)}`);
  return result.coupons;
}

describe('a bet file', () => {
  it.each([
    ['joined Pleno', `${COLUMN}1M`],
    ['Pleno after a space', `${COLUMN} 1-M`],
    ['Pleno after a semicolon', `${COLUMN};1-M`],
    ['lower case', `${COLUMN}1M`.toLowerCase()],
    ['spaces', ` ${[...COLUMN].join(' ')}  1 M `],
    ['tabs', `${COLUMN}\t1M`],
    ['byte order mark and CRLF', `\uFEFF${COLUMN}1M\r\n`],
    ['blank and comment lines', `// mine\n\n${COLUMN}1M\n\n`],
    ['quoted spreadsheet cells', `"${COLUMN}","1-M"`],
  ])('is read with %s', (_, text) => {
    expect(parseCoupons(text)).toEqual([
      { matchdayId: null, picks: [...COLUMN], pleno: buildPleno('1M'), columns: null },
    ]);
  });

  it('leaves the Pleno unset for lines with 14 signs only', () => {
    expect(parseCoupons(COLUMN)[0]?.pleno).toBeNull();
  });

  it('gives one coupon for each Pleno', () => {
    const coupons = parseCoupons(`${COLUMN}11\n${COLUMN}M0\n${OTHER_COLUMN}11`);
    expect(coupons.map(listColumns)).toEqual([[COLUMN, OTHER_COLUMN], [COLUMN]]);
  });

  it('keeps a repeated line as a repeated bet', () => {
    expect(parseCoupons(`${COLUMN}11\n${COLUMN}11`)[0]?.columns).toEqual([COLUMN, COLUMN]);
  });

  it('gives an ordinary multiple when it holds every combination', () => {
    const coupon = buildBets({ picks: buildShapePicks(1, 1) });
    expect(parseCoupons(formatBetLines(coupon))).toEqual([{ ...coupon, matchdayId: null }]);
  });

  it.each([
    ['13 signs', COLUMN.slice(1)],
    ['15 signs', `${COLUMN}1`],
    ['an unknown sign', COLUMN.replace('X', '3')],
    ['an unknown Pleno goal', `${COLUMN}13`],
    ['a multiple with 16 signs', buildPicks('1X', 'X2').join(' ')],
    ['a title', 'My bets'],
  ])('is rejected at the line with %s', (_, line) => {
    expect(parseImportText(`${COLUMN}11\n\n${line}`)).toEqual({
      error: { code: 'invalid_line', lineNumber: 3 },
    });
  });

  it('accepts 5,000 bets with one Pleno', () => {
    expect(parseCoupons(`${COLUMN}11\n`.repeat(5000))[0]?.columns).toHaveLength(5000);
  });

  it('is rejected at the first line past the bet limit', () => {
    expect(parseImportText(`${COLUMN}11\n`.repeat(5001))).toEqual({
      error: { code: 'bet_limit_exceeded', lineNumber: 5001 },
    });
  });

  it('holds the same columns and Pleno after export and import', () => {
    const property = fc.property(betsArbitrary, (coupon) => {
      const imported = parseCoupons(formatBetLines(coupon));
      expect(imported.map((bets) => [[...listColumns(bets)].sort(), bets.pleno])).toEqual([
        [[...listColumns(coupon)].sort(), coupon.pleno],
      ]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a shared message', () => {
  const picks = buildShapePicks(4, 0);
  const officialColumns = applyReduction(picks, { kind: 'official', number: 1 });
  const official = { ...buildBets({ picks, columns: officialColumns }), matchdayId: MATCHDAY_ID };
  const reduced = { ...official, columns: reducePicks(picks, 12) };

  it('gives the same coupon, whatever text surrounds it', () => {
    const property = fc.property(betsArbitrary, (bets) => {
      const coupon = { ...bets, matchdayId: MATCHDAY_ID };
      expect(parseCoupons(`Look!\n1. Elche – Getafe: 1X\n${formatShareCode(coupon)}\nBye`)).toEqual(
        [coupon],
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('names an official reduction in one line', () => {
    expect(formatShareCode(official)).toBe(
      '#Quince 2026-27-23 R1 1X2,1X2,1X2,1X2,1,1,1,1,1,1,1,1,1,1 1-0',
    );
  });

  it('keeps coupons with the same Pleno apart', () => {
    const text = `${formatShareCode(reduced)}\n${formatShareCode(official)}`;
    expect(parseCoupons(text)).toEqual([reduced, official]);
  });

  it('is rejected wherever it is truncated after the marker', () => {
    const text = formatShareCode(reduced);
    for (let length = '#Quince'.length; length < text.length; length += 1) {
      expect(parseImportText(text.slice(0, length))).toHaveProperty('error');
    }
  });

  it.each([
    [
      'a reduction that does not fit the picks',
      formatShareCode(official).replace('R1', 'R2'),
      'invalid_line',
      1,
    ],
    [
      'a column outside the picks',
      formatShareCode(reduced).replace(/110$/, '210'),
      'invalid_line',
      4,
    ],
    ['a mistyped bet line after it', `${formatShareCode(official)}\n${COLUMN}1`, 'invalid_line', 2],
    [
      'fewer columns than announced',
      formatShareCode(reduced).replace('C3', 'C4'),
      'missing_columns',
      1,
    ],
    [
      'a multiple past the bet limit',
      formatShareCode({ ...official, picks: buildShapePicks(8, 0), columns: null }),
      'bet_limit_exceeded',
      1,
    ],
  ])('is rejected with %s', (_, text, code, lineNumber) => {
    expect(parseImportText(text)).toEqual({ error: { code, lineNumber } });
  });
});

it('answers randomly damaged text with valid coupons or the number of one of its lines', () => {
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('', '1', 'X', '2', 'M', ' ', '\n', '//', ',', '#Quince ', 'R4', 'C9'),
  );
  const editsArbitrary = fc.array(fc.tuple(fc.nat(120), fc.nat(2), fragmentArbitrary), {
    maxLength: 3,
  });
  const property = fc.property(
    betsArbitrary,
    fc.boolean(),
    editsArbitrary,
    (bets, isShared, edits) => {
      const text = edits.reduce(
        (damaged, [index, length, fragment]) =>
          damaged.slice(0, index) + fragment + damaged.slice(index + length),
        isShared ? formatShareCode({ ...bets, matchdayId: MATCHDAY_ID }) : formatBetLines(bets),
      );

      const result = parseImportText(text);

      if ('error' in result) {
        expect(text.split(/\r\n|\r|\n/)[result.error.lineNumber - 1]).toBeTruthy();
        return;
      }
      for (const coupon of result.coupons) {
        expect(countBets(coupon)).toBeLessThanOrEqual(5000);
        expect(listColumns(coupon).filter((column) => !/^[1X2]{14}$/.test(column))).toEqual([]);
      }
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});
