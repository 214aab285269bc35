import { randomUUID } from 'node:crypto';

import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../test/memoryStorage';
import { buildContent, getNames } from '../../../test/sync/buildContent';
import { createCouponStore } from './couponStore';
import { CouponStoreContext, useCoupons } from './hooks';

function openStore(storage) {
  const store = createCouponStore({ storage, createId: randomUUID, getNow: Date.now });
  store.setAccountEmail(null);
  return store;
}

async function createStorage() {
  const storage = createMemoryStorage();
  const { actions } = openStore(storage);
  for (const matchdayId of ['2026-27-1', '2026-27-2']) {
    await actions.saveCoupon(randomUUID(), buildContent({ matchdayId, name: matchdayId }), null);
  }
  return storage;
}

async function renderCoupons(storage, matchdayIds, expectedStatus = 'ready') {
  const store = openStore(storage);
  const wrapper = ({ children }) => (
    <CouponStoreContext value={store}>{children}</CouponStoreContext>
  );
  const hook = renderHook((ids) => useCoupons([...ids]), { wrapper, initialProps: matchdayIds });
  await waitFor(() => expect(hook.result.current.status).toBe(expectedStatus));
  return hook;
}

test('keeps the loaded coupons while a further matchday loads', async () => {
  const { result, rerender } = await renderCoupons(await createStorage(), ['2026-27-1']);

  rerender(['2026-27-1', '2026-27-2']);

  expect(result.current.status).toBe('loading');
  expect(getNames(result.current.coupons)).toEqual(['2026-27-1']);
  await waitFor(() => expect(result.current.coupons).toHaveLength(2));
});

test('returns the same list for an equal list of ids', async () => {
  const { result, rerender } = await renderCoupons(await createStorage(), ['2026-27-1']);
  const { coupons } = result.current;

  rerender(['2026-27-1']);

  expect(result.current.coupons).toBe(coupons);
});

test.each(['getAllKeys', 'multiGet'])('a retry recovers from a failed %s', async (method) => {
  const storage = await createStorage();
  jest.spyOn(storage, method).mockRejectedValueOnce(new Error('Storage failure'));
  const { result } = await renderCoupons(storage, ['2026-27-1'], 'error');

  await act(async () => result.current.retry());

  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(getNames(result.current.coupons)).toEqual(['2026-27-1']);
});
