import { createBackend, createSignedInPhone, EMAIL, TestPhone } from '../../../test/sync/TestPhone';

const OTHER_EMAIL = 'other@example.com';

let backend;

beforeEach(() => {
  backend = createBackend();
});

async function createGuestWithCoupon() {
  const phone = new TestPhone(backend);
  await phone.restart();
  return { phone, id: await phone.save('Guest coupon') };
}

describe('two accounts on one phone', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSignedInPhone(backend);
    await phone.goOffline();
    await phone.save('Saved by A');
    await phone.sync();
    await phone.runtime.sessions.signOut();
    await phone.goOnline();
    await phone.signIn(OTHER_EMAIL);
  });

  test("B sees and uploads nothing of A's", async () => {
    await phone.runtime.uploadGuestCoupons();
    await phone.sync();

    expect(await phone.listNames()).toEqual([]);
    expect([backend.listNames(EMAIL), backend.listNames(OTHER_EMAIL)]).toEqual([[], []]);
  });

  test("A's coupon uploads when A returns", async () => {
    await phone.runtime.sessions.signOut();
    await phone.signIn(EMAIL);

    expect(backend.listNames(EMAIL)).toEqual(['Saved by A']);
  });
});

test("a sync in flight at sign-out sends nothing with the next account's token", async () => {
  const phone = await createSignedInPhone(backend);
  await phone.goOffline();
  await phone.save('First');
  await phone.save('Second');
  await phone.sync();
  phone.device.handleRequest = async (request) => {
    phone.device.handleRequest = backend.api.fetch;
    const response = await backend.api.fetch(request);
    await phone.runtime.sessions.signOut();
    await phone.api.POST('/v1/auth/codes', { body: { email: OTHER_EMAIL } });
    await phone.runtime.sessions.signIn(OTHER_EMAIL, backend.api.accounts.getLastCode(OTHER_EMAIL));
    return response;
  };
  await phone.goOnline();

  expect([backend.listNames(EMAIL), backend.listNames(OTHER_EMAIL)]).toEqual([['First'], []]);
});

test('a 401 during an upload loses no coupon', async () => {
  const phone = await createSignedInPhone(backend);
  await phone.goOffline();
  for (const name of ['First', 'Second', 'Third']) await phone.save(name);
  phone.device.handleRequest = (request) =>
    backend.api.fetch(request).finally(() => backend.api.accounts.revokeSessions(EMAIL));
  await phone.goOnline();
  expect(phone.session.status).toBe('guest');

  phone.device.handleRequest = backend.api.fetch;
  await phone.signIn();
  expect(backend.listNames()).toEqual(['First', 'Second', 'Third']);
});

describe('guest coupons', () => {
  test('a guest makes no request', async () => {
    const { phone, id } = await createGuestWithCoupon();
    await phone.edit(id, 'Edited');
    await phone.actions.deleteCoupon({ id });
    await phone.sync();

    expect(phone.device.requests).toEqual([]);
  });

  test('they stay local after sign-in, also when edited', async () => {
    const { phone, id } = await createGuestWithCoupon();
    await phone.signIn();
    await phone.edit(id, 'Edited');
    await phone.sync();

    expect(await phone.listCoupons()).toMatchObject([{ name: 'Edited', syncState: 'local' }]);
    expect(backend.listNames()).toEqual([]);
  });

  test('an upload keeps their ids and times', async () => {
    const { phone, id } = await createGuestWithCoupon();
    const { updatedAt } = await phone.getCoupon(id);
    await phone.signIn();
    await phone.runtime.uploadGuestCoupons();
    await phone.sync();

    expect(await phone.listCoupons()).toMatchObject([{ id, updatedAt, syncState: 'synced' }]);
  });

  test('an upload that a crash interrupted can be repeated without a duplicate', async () => {
    const { phone } = await createGuestWithCoupon();
    await phone.signIn();
    phone.writesUntilCrash = 1;
    await expect(phone.runtime.uploadGuestCoupons()).rejects.toThrow('App killed');
    await phone.restart();
    await phone.runtime.uploadGuestCoupons();
    await phone.sync();

    expect(await phone.listCoupons()).toMatchObject([{ syncState: 'synced' }]);
    expect(backend.listNames()).toEqual(['Guest coupon']);
  });
});

describe('account deletion', () => {
  test("removes the account's data from the phone and keeps the guest's", async () => {
    const { phone } = await createGuestWithCoupon();
    const { storage, secureStorage } = phone.device.services;
    const guestKeys = [...storage.values.keys()];
    await phone.signIn();
    await phone.save('Account coupon');
    await phone.runtime.deleteAccount();
    await phone.sync();

    expect([...storage.values.keys(), ...secureStorage.values.keys()]).toEqual(guestKeys);
  });

  test('removes nothing when the server cannot be reached', async () => {
    const phone = await createSignedInPhone(backend);
    await phone.save('Kept');
    await phone.goOffline();

    await expect(phone.runtime.deleteAccount()).rejects.toThrow('network');
    expect(await phone.listNames()).toEqual(['Kept']);
  });

  test("on another phone: a new account with that address gets only this phone's unsynced coupons", async () => {
    const phone = await createSignedInPhone(backend);
    await phone.save('Synced');
    await phone.goOffline();
    await phone.save('Unsynced');
    await (await createSignedInPhone(backend)).runtime.deleteAccount();
    await phone.goOnline();
    await phone.signIn();

    expect([await phone.listNames(), backend.listNames()]).toEqual([['Unsynced'], ['Unsynced']]);
  });
});
