import { countShapeCombinations, type PickShape } from './picks';
import COVERING_CODES from './tables/coveringCodes.json';
import { ROW_COUNT } from './types';

/**
 * The smallest known set of columns of one shape that comes within 14 − `guaranteedHits` signs of
 * every outcome. `columns` concatenates three base-36 digits a column. Their value is the column's
 * index in the expansion of the shape's triples followed by its doubles, last row fastest.
 */
export interface CoveringCode extends PickShape {
  guaranteedHits: number;
  columns: string;
}

const COLUMN_INDEX_RADIX = 36;
const COLUMN_INDEX_LENGTH = 3;

/** Returns the code that gives the fewest bets when the rows outside it are played in full. */
export function findBestCode(shape: PickShape, guaranteedHits: number): CoveringCode {
  // Any one column covers a shape whose every double and triple may miss.
  if (shape.doubleCount + shape.tripleCount <= ROW_COUNT - guaranteedHits) {
    return { ...shape, guaranteedHits, columns: '0'.repeat(COLUMN_INDEX_LENGTH) };
  }
  return COVERING_CODES.filter(
    (code) =>
      code.guaranteedHits === guaranteedHits &&
      code.doubleCount <= shape.doubleCount &&
      code.tripleCount <= shape.tripleCount,
  ).reduce((best, code) => (countCodeBets(code, shape) < countCodeBets(best, shape) ? code : best));
}

export function countCodeBets(code: CoveringCode, shape: PickShape): number {
  const unreducedCount = countShapeCombinations(shape) / countShapeCombinations(code);
  return (code.columns.length / COLUMN_INDEX_LENGTH) * unreducedCount;
}

export function decodeColumnIndexes({ columns }: CoveringCode): number[] {
  return Array.from({ length: columns.length / COLUMN_INDEX_LENGTH }, (_, index) => {
    const start = index * COLUMN_INDEX_LENGTH;
    return parseInt(columns.slice(start, start + COLUMN_INDEX_LENGTH), COLUMN_INDEX_RADIX);
  });
}
