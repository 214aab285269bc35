import { randomUUID } from 'node:crypto';

import { buildContent } from '../../../test/sync/buildContent';
import { createBackend, createSignedInPhone, EMAIL, TestPhone } from '../../../test/sync/TestPhone';

const COUPON_COUNT = 2000;

let backend;

beforeAll(async () => {
  backend = createBackend();
  const { api } = await createSignedInPhone(backend);
  const { sessionToken } = backend.api.accounts.createSession(EMAIL);
  for (let index = 0; index < COUPON_COUNT; index += 1) {
    await api.PUT('/v1/coupons/{id}', {
      headers: { Authorization: `Bearer ${sessionToken}` },
      params: { path: { id: randomUUID() } },
      body: { ...buildContent({ name: `Coupon ${index}` }), baseRevision: 0 },
    });
  }
});

test('a new phone downloads 2,000 coupons', async () => {
  const phone = await createSignedInPhone(backend);
  await phone.goOffline();
  await phone.restart();

  expect(await phone.listNames()).toEqual(backend.listNames());
  expect(backend.listNames()).toHaveLength(COUPON_COUNT);
});

test('a 401 between two pages loses no coupon', async () => {
  const phone = new TestPhone(backend);
  await phone.restart();
  phone.device.handleRequest = (request) => {
    if (request.url.includes('cursor=')) backend.api.accounts.revokeSessions(EMAIL);
    return backend.api.fetch(request);
  };
  await phone.signIn();
  expect(phone.session.status).toBe('guest');

  phone.device.handleRequest = backend.api.fetch;
  await phone.signIn();
  expect(await phone.listNames()).toEqual(backend.listNames());
});

test('a crash in the middle of a page loses and duplicates no coupon', async () => {
  const phone = new TestPhone(backend);
  await phone.restart();
  phone.writesUntilCrash = 250;
  await phone.signIn();
  await phone.restart();
  await phone.sync();

  expect(await phone.listNames()).toEqual(backend.listNames());
  expect(backend.listNames()).toHaveLength(COUPON_COUNT);
});

test('a launch with nothing to sync reads no coupon', async () => {
  const phone = await createSignedInPhone(backend);
  const multiGet = jest.spyOn(phone.device.services.storage, 'multiGet');
  await phone.restart();
  await phone.sync();

  expect(multiGet).not.toHaveBeenCalled();
});

test('a truncated copy of a synced coupon is downloaded again', async () => {
  const phone = await createSignedInPhone(backend);
  const { values } = phone.device.services.storage;
  values.set(
    [...values.keys()].find((key) => key.endsWith(':synced')),
    '{"content":',
  );
  await phone.restart();
  expect(await phone.listCoupons()).toHaveLength(COUPON_COUNT - 1);

  await phone.sync();
  expect(await phone.listCoupons()).toHaveLength(COUPON_COUNT);
});
