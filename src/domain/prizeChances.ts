import {
  addIndependentRow,
  enumerateMisses,
  type ColumnState,
  type MissDistribution,
} from './missDistribution';
import { sampleMisses } from './missSampling';
import { derivePicks } from './picks';
import {
  getSignProbabilities,
  type MatchdayProbabilities,
  type RowProbabilities,
} from './probabilities';
import { getResultPleno, getResultSigns, isSamePleno } from './results';
import {
  PLENO_GOALS,
  SIGNS,
  type Bets,
  type MatchdayResults,
  type Pleno,
  type PrizeCategory,
  type Sign,
  type SignProbabilities,
} from './types';

export interface PrizeChances {
  /** The probability that the best column reaches the category or a higher one. */
  byCategory: Record<PrizeCategory, number>;
  isEstimate: boolean;
  /** Undecided rows without percentages, which count each sign as one third. */
  equalThirdsRowCount: number;
  /** The Pleno is not picked or has no percentages, and counts as 1 in 16. */
  isPlenoUniform: boolean;
}

/** `pleno` is null while the editor's draft has none. */
export type ChanceBets = Pick<Bets, 'picks' | 'columns'> & { pleno: Pleno | null };

/** 3^9 outcomes take about 20 ms without a JIT compiler; each further row triples that. */
const MAX_ENUMERATED_ROW_COUNT = 9;

/** Treats the matches as independent. A match in play keeps its percentages until it is decided. */
export function calculatePrizeChances(
  bets: ChanceBets,
  matchday: MatchdayResults,
  probabilities: MatchdayProbabilities,
): PrizeChances {
  const resultSigns = getResultSigns(matchday);
  const rows = resultSigns.map((sign, rowIndex) =>
    sign ? getCertainProbabilities(sign) : getSignProbabilities(probabilities.rows, rowIndex),
  );
  const { distribution, isEstimate } = bets.columns
    ? getColumnMisses([...new Set(bets.columns)], resultSigns, rows)
    : { distribution: addRows([1], bets.picks, rows), isEstimate: false };
  const sumUpTo = (missCount: number): number =>
    Math.min(
      1,
      distribution.slice(0, missCount + 1).reduce((sum, probability) => sum + probability),
    );

  const resultPleno = getResultPleno(matchday);
  const plenoProbability = getPlenoProbability(bets.pleno, resultPleno, probabilities);

  return {
    byCategory: {
      special: sumUpTo(0) * (plenoProbability ?? 1 / PLENO_GOALS.length ** 2),
      c14: sumUpTo(0),
      c13: sumUpTo(1),
      c12: sumUpTo(2),
      c11: sumUpTo(3),
      c10: sumUpTo(4),
    },
    isEstimate,
    equalThirdsRowCount: resultSigns.filter((sign, index) => !sign && !probabilities.rows[index])
      .length,
    isPlenoUniform: plenoProbability === null,
  };
}

function getPlenoProbability(
  pleno: Pleno | null,
  resultPleno: Pleno | null,
  { pleno: goals }: MatchdayProbabilities,
): number | null {
  if (!pleno) return null;
  if (resultPleno) return Number(isSamePleno(resultPleno, pleno));
  return goals && goals.home[pleno.home] * goals.away[pleno.away];
}

function getCertainProbabilities(sign: Sign): SignProbabilities {
  return { '1': 0, X: 0, '2': 0, [sign]: 1 };
}

/** Skips the rows whose entry in `picks` is null. */
function addRows(
  distribution: MissDistribution,
  picks: readonly (string | null)[],
  rows: RowProbabilities,
): MissDistribution {
  return picks.reduce(
    (sum, pick, rowIndex) =>
      pick === null ? sum : addIndependentRow(sum, pick, getSignProbabilities(rows, rowIndex)),
    distribution,
  );
}

function getColumnMisses(
  columns: readonly string[],
  resultSigns: readonly (Sign | null)[],
  rows: readonly SignProbabilities[],
): { distribution: MissDistribution; isEstimate: boolean } {
  const picks = derivePicks(columns);
  const commonPicks = picks.map((pick, index) =>
    pick.length === 1 && !resultSigns[index] ? pick : null,
  );
  const variableRowIndexes = [...picks.keys()].filter(
    (index) => !resultSigns[index] && !commonPicks[index],
  );
  const variableRows = variableRowIndexes.map((index) =>
    SIGNS.map((sign) => getSignProbabilities(rows, index)[sign]),
  );
  const states = columns.map((column) => getColumnState(column, resultSigns, variableRowIndexes));

  const isEstimate = variableRows.length > MAX_ENUMERATED_ROW_COUNT;
  const distribution = (isEstimate ? sampleMisses : enumerateMisses)(states, variableRows);
  return { distribution: addRows(distribution, commonPicks, rows), isEstimate };
}

function getColumnState(
  column: string,
  resultSigns: readonly (Sign | null)[],
  variableRowIndexes: readonly number[],
): ColumnState {
  const signOrder = SIGNS.join('');
  return {
    signIndexes: variableRowIndexes.map((rowIndex) => signOrder.indexOf(column.charAt(rowIndex))),
    confirmedMisses: resultSigns.filter((sign, index) => sign && sign !== column[index]).length,
  };
}
