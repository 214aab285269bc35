export interface Purchase {
  boughtAt: string | null;
  costCents: number;
}

/** Sums the coupons marked as bought in the calendar month of `nowMs`, in the phone's time zone. */
export function sumMonthlySpendingCents(purchases: readonly Purchase[], nowMs: number): number {
  const currentMonth = getMonthIndex(new Date(nowMs));
  return purchases
    .filter(
      ({ boughtAt }) => boughtAt !== null && getMonthIndex(new Date(boughtAt)) === currentMonth,
    )
    .reduce((sum, { costCents }) => sum + costCents, 0);
}

/** Returns how far `spendingCents` is above the limit: 0 within it, and when `limitCents` is null. */
export function getExcessCents(spendingCents: number, limitCents: number | null): number {
  return limitCents === null ? 0 : Math.max(0, spendingCents - limitCents);
}

/**
 * Reads a positive amount in euros with a decimal point or comma. Null for anything else, including
 * `1.000`, which is one thousand in Spanish and one in English.
 */
export function parseAmountCents(text: string): number | null {
  const amount = text.trim();
  if (!/^\d{0,6}([.,]\d{0,2})?$/.test(amount)) return null;
  const cents = Math.round(Number(amount.replace(',', '.')) * 100);
  return cents > 0 ? cents : null;
}

function getMonthIndex(date: Date): number {
  return date.getFullYear() * 12 + date.getMonth();
}
