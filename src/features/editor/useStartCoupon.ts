export function useStartCoupon(): { startNewCoupon(): void } {
  return { startNewCoupon: () => undefined };
}
