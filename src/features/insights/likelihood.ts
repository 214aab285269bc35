import type { MatchdayProbabilities } from '@/domain/probabilities';
import { PLENO_GOALS, PLENO_POSITION, ROW_COUNT, type Sign, SIGNS } from '@/domain/types';
import type { Schemas } from '@/shared/api/types';

export type MatchInsight = Schemas['MatchInsight'];
export type InsightSource = Schemas['InsightSource'];
export type PastMatch = Schemas['PastMatch'];

/** Whole percentages that sum to 100. */
export type SignPercentages = Record<Sign, number>;

export function findInsight(
  insights: MatchInsight[] | undefined,
  position: number,
): MatchInsight | undefined {
  return insights?.find((insight) => insight.position === position);
}

export function getPercentages(insight: MatchInsight | undefined): SignPercentages | null {
  if (!insight) return null;
  const { pctHome, pctDraw, pctAway } = insight;
  if (pctHome === null || pctDraw === null || pctAway === null) return null;
  return { '1': pctHome, X: pctDraw, '2': pctAway };
}

function toProbabilities<Key extends string>(
  percentages: Record<Key, number>,
  keys: readonly Key[],
): Record<Key, number> {
  const probabilities = { ...percentages };
  for (const key of keys) probabilities[key] /= 100;
  return probabilities;
}

export function getProbabilities(insights: MatchInsight[] | undefined): MatchdayProbabilities {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
    const percentages = getPercentages(findInsight(insights, index + 1));
    return percentages && toProbabilities(percentages, SIGNS);
  });
  const pleno = findInsight(insights, PLENO_POSITION)?.pleno;
  return {
    rows,
    pleno: pleno
      ? {
          home: toProbabilities(pleno.home, PLENO_GOALS),
          away: toProbabilities(pleno.away, PLENO_GOALS),
        }
      : null,
  };
}
