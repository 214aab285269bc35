import { buildFinalResult, buildPrizes } from '../dev/sample-data/results';

/** Finishes a closed matchday with the 14 `signs` and a 0-2 Pleno, and publishes its prizes. */
export function settleMatchday(api, matchdayId, signs, amountsCents = {}) {
  [...signs, '2'].forEach((sign, index) =>
    api.admin.setResult(matchdayId, index + 1, buildFinalResult(sign)),
  );
  const prizes = buildPrizes().map((prize) => ({
    ...prize,
    prizePerWinnerCents: amountsCents[prize.category] ?? prize.prizePerWinnerCents,
  }));
  api.admin.setPrizes(matchdayId, prizes);
}
