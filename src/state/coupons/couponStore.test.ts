import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '../../../test/memoryStorage';
import { buildContent, getNames, MATCHDAY_ID, readCoupons } from '../../../test/sync/buildContent';
import { createCouponStore } from './couponStore';

const EDIT_TIME = '2027-01-15T10:00:00.000Z';
const { updatedAt: FIRST_SAVE_TIME } = buildContent();

function openStore(storage, email = null) {
  const store = createCouponStore({ storage, createId: randomUUID, getNow: Date.now });
  store.setAccountEmail(email);
  return store;
}

async function createStorageWithCoupon(email = null) {
  const storage = createMemoryStorage();
  await openStore(storage, email).actions.saveCoupon(
    'first',
    buildContent({ name: 'First' }),
    null,
  );
  return storage;
}

function delayNextCall(storage, method) {
  const call = storage[method];
  let release;
  const isReleased = new Promise((resolve) => (release = resolve));
  const isCalled = new Promise((resolve) => {
    jest.spyOn(storage, method).mockImplementationOnce(async (...parameters) => {
      resolve();
      await isReleased;
      return call(...parameters);
    });
  });
  return { isCalled, release };
}

const failNextCall = (storage, method) =>
  jest.spyOn(storage, method).mockRejectedValueOnce(new Error('Storage failure'));

const saveSecond = (store) =>
  store.actions.saveCoupon('second', buildContent({ name: 'Second' }), null);

const saveEdit = (store, name, baseUpdatedAt = FIRST_SAVE_TIME) =>
  store.actions.saveCoupon('first', buildContent({ name, updatedAt: EDIT_TIME }), baseUpdatedAt);

const readNames = async (store) => getNames(await readCoupons(store));

describe('reading', () => {
  test('counts the coupons of each matchday without reading one', async () => {
    const storage = await createStorageWithCoupon('player@example.com');
    const multiGet = jest.spyOn(storage, 'multiGet');
    const { view } = openStore(storage, 'player@example.com');
    await view.loadIndex();

    expect(view.store.getState()).toMatchObject({
      countsByMatchday: { [MATCHDAY_ID]: 1 },
      pendingCount: 1,
    });
    expect(multiGet).not.toHaveBeenCalled();
  });

  test('reads only the coupons of the requested matchday', async () => {
    const storage = await createStorageWithCoupon();
    const other = buildContent({ matchdayId: '2026-27-2' });
    await openStore(storage).actions.saveCoupon('other', other, null);
    const multiGet = jest.spyOn(storage, 'multiGet');
    await openStore(storage).view.loadMatchdays(['2026-27-2']);

    expect(multiGet.mock.calls).toEqual([[[expect.stringContaining(':other:')]]]);
  });

  test('lists the coupons of a matchday oldest first', async () => {
    const store = openStore(await createStorageWithCoupon());
    const older = buildContent({ name: 'Older', createdAt: '2027-01-15T09:30:00+01:00' });
    await store.actions.saveCoupon('older', older, null);

    expect((await readCoupons(store)).map(({ name }) => name)).toEqual(['Older', 'First']);
  });

  test('keeps the identity of a coupon when another one is saved', async () => {
    const store = openStore(await createStorageWithCoupon());
    const [before] = await readCoupons(store);
    await saveSecond(store);

    expect((await readCoupons(store))[0]).toBe(before);
  });

  test("shows an account's coupons to no other owner", async () => {
    const storage = await createStorageWithCoupon('a@example.com');

    expect(await readNames(openStore(storage, 'b@example.com'))).toEqual([]);
    expect(await readNames(openStore(storage))).toEqual([]);
  });

  test('leaves a key of another format version untouched', async () => {
    const storage = createMemoryStorage();
    const key = `quince:v2:coupon:guest:${MATCHDAY_ID}:second:0:local`;
    storage.values.set(key, 'newer format');
    await saveSecond(openStore(storage));

    expect(storage.values.get(key)).toBe('newer format');
  });
});

describe('storage faults', () => {
  test.each(['getAllKeys', 'multiGet'])(
    'a save during a slow %s loses no coupon',
    async (method) => {
      const storage = await createStorageWithCoupon();
      const { isCalled, release } = delayNextCall(storage, method);
      const store = openStore(storage);
      const reading = readCoupons(store);
      await isCalled;
      const saving = saveSecond(store);
      release();
      await Promise.all([reading, saving]);

      expect(await readNames(store)).toEqual(['First', 'Second']);
    },
  );

  test('a failed key read is reported, and a retry finds the coupon', async () => {
    const storage = await createStorageWithCoupon();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Storage failure'));
    const store = openStore(storage);
    await store.view.loadIndex();
    expect(store.view.store.getState().status).toBe('error');

    storage.getAllKeys.mockRestore();
    expect(await readNames(store)).toEqual(['First']);
  });

  test('a save after a failed key read loses no coupon', async () => {
    const storage = await createStorageWithCoupon();
    failNextCall(storage, 'getAllKeys');
    await saveSecond(openStore(storage));

    expect(await readNames(openStore(storage))).toEqual(['First', 'Second']);
  });

  test('an edit writes nothing when its coupon cannot be read', async () => {
    const storage = await createStorageWithCoupon();
    failNextCall(storage, 'multiGet');

    await expect(saveEdit(openStore(storage), 'Edited')).rejects.toThrow('Storage failure');
    expect(await readNames(openStore(storage))).toEqual(['First']);
  });

  test('a truncated value is counted, and hides no other coupon', async () => {
    const storage = await createStorageWithCoupon();
    const [[key, value]] = storage.values;
    storage.values.set(key, value.slice(0, 40));
    const store = openStore(storage);
    await saveSecond(store);

    expect(await readNames(store)).toEqual(['Second']);
    expect(store.view.store.getState().matchdays[MATCHDAY_ID].unreadableCount).toBe(1);
  });

  test('a truncated read never leads to an overwrite', async () => {
    const storage = await createStorageWithCoupon();
    const [[key, value]] = storage.values;
    jest.spyOn(storage, 'multiGet').mockResolvedValueOnce([[key, value.slice(0, 40)]]);
    const store = openStore(storage);
    await saveEdit(store, 'Edited');

    expect(await readNames(store)).toEqual(['Edited', 'First']);
  });

  test('a coupon is shown only after its write has finished', async () => {
    const storage = createMemoryStorage();
    const { isCalled, release } = delayNextCall(storage, 'multiSet');
    const store = openStore(storage);
    const saving = saveSecond(store);
    await isCalled;
    expect(store.view.store.getState().countsByMatchday).toEqual({});

    release();
    await saving;
    expect(store.view.store.getState().countsByMatchday).toEqual({ [MATCHDAY_ID]: 1 });
  });

  test('a failed write rejects and leaves the stored version', async () => {
    const storage = await createStorageWithCoupon();
    const store = openStore(storage);
    failNextCall(storage, 'multiSet');

    await expect(saveEdit(store, 'Edited')).rejects.toThrow('Storage failure');
    expect(await readNames(store)).toEqual(['First']);
  });

  test('content that could not be read back is refused', async () => {
    const { actions } = openStore(createMemoryStorage());
    const content = buildContent({ picks: Array(13).fill('1') });

    await expect(actions.saveCoupon('short', content, null)).rejects.toThrow('Expected 14');
  });
});

describe.each([
  ['a guest', null],
  ['an account', 'player@example.com'],
])('changes of %s', (_, email) => {
  let store;
  beforeEach(async () => {
    store = openStore(await createStorageWithCoupon(email), email);
  });

  test('an edit replaces the coupon under its id', async () => {
    expect(await saveEdit(store, 'Edited')).toBe('first');
    expect(await readNames(store)).toEqual(['Edited']);
  });

  test('a repeated save leaves one coupon', async () => {
    await Promise.all([saveSecond(store), saveSecond(store)]);

    expect(await readNames(store)).toEqual(['First', 'Second']);
  });

  test('an edit of a coupon that changed meanwhile is saved as a copy', async () => {
    await saveEdit(store, 'Edited elsewhere');
    const id = await saveEdit(store, 'Edited here');

    const coupons = await readCoupons(store);
    expect(getNames(coupons)).toEqual(['Edited elsewhere', 'Edited here']);
    expect(coupons.find((coupon) => coupon.id === id).isConflictCopy).toBe(true);
  });

  test('an edit of a coupon that was bought meanwhile leaves the bought one', async () => {
    await store.actions.setBought({ id: 'first' }, true);
    await saveEdit(store, 'Edited');

    expect(await readNames(store)).toEqual(['Edited', 'First']);
  });

  test('an edit of a coupon that was deleted meanwhile is saved under a new id', async () => {
    await store.actions.deleteCoupon({ id: 'first' });

    expect(await saveEdit(store, 'Edited')).not.toBe('first');
    expect(await readNames(store)).toEqual(['Edited']);
  });

  test('a bought mark keeps updatedAt', async () => {
    await store.actions.setBought({ id: 'first' }, true);

    expect(await readCoupons(store)).toMatchObject([
      { boughtAt: expect.any(String), updatedAt: FIRST_SAVE_TIME },
    ]);
  });

  test('a deleted coupon leaves the index', async () => {
    await store.actions.deleteCoupon({ id: 'first' });

    expect(store.view.store.getState().countsByMatchday).toEqual({});
  });
});
