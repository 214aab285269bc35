import type { TFunction } from 'i18next';

import { countBets } from '@/domain/picks';
import { identifyReduction } from '@/domain/reductions';
import { formatPleno } from '@/domain/results';
import { formatShareCode } from '@/domain/shareCode';
import type { CouponContent } from '@/domain/types';
import { parseMatchdayId } from '@/features/matchday/matchdayId';
import type { Match } from '@/shared/api/types';

import { formatMatchLines, toSingleLine } from './matchLines';

export type HandoffTranslator = TFunction<['handoff', 'common']>;

function describeColumns(coupon: CouponContent, t: HandoffTranslator): string[] {
  if (!coupon.columns) return [];
  const reduction = identifyReduction(coupon);
  return reduction?.kind === 'official'
    ? [t('share.officialNote', { number: reduction.number })]
    : [t('share.columnsNote')];
}

/** `matches` may be empty when the matchday is not on the phone; the rows then name no teams. */
export function formatShareText(
  coupon: CouponContent,
  matches: readonly Match[],
  t: HandoffTranslator,
): string {
  const { number } = parseMatchdayId(coupon.matchdayId);
  const title = [
    t('share.game'),
    t('common:matchday', { number }),
    toSingleLine(coupon.name ?? ''),
  ];
  const plenoMark = `${formatPleno(coupon.pleno)} (${t('common:pleno')})`;
  return [
    title.filter(Boolean).join(' · '),
    t('common:bets', { count: countBets(coupon) }),
    ...describeColumns(coupon, t),
    '',
    ...formatMatchLines([...coupon.picks, plenoMark], matches),
    '',
    t('share.pasteHint'),
    formatShareCode(coupon),
  ].join('\n');
}
