import { MINUTE_MS } from '@/shared/time/clock';

import {
  CLOSING_TIME,
  createBackend,
  createSignedInPhone,
  EMAIL,
} from '../../../test/sync/TestPhone';
import { buildPublication } from '../../../dev/sample-data/publication';

let backend;
let phone;

beforeEach(async () => {
  backend = createBackend();
  phone = await createSignedInPhone(backend);
});

/** Leaves the phone offline, with a synced coupon and an edit of it dated after closing. */
async function editAfterClosing() {
  const id = await phone.save('In time');
  await phone.goOffline();
  backend.clock.now = CLOSING_TIME + MINUTE_MS;
  await phone.edit(id, 'Late');
  return id;
}

test('a coupon saved offline five minutes before closing syncs ten minutes after', async () => {
  await phone.goOffline();
  backend.clock.now = CLOSING_TIME - 5 * MINUTE_MS;
  const id = await phone.save('In time');
  backend.clock.now = CLOSING_TIME + 10 * MINUTE_MS;
  await phone.goOnline();

  expect((await phone.getCoupon(id)).syncState).toBe('synced');
  expect(backend.listNames()).toEqual(['In time']);
});

test('an edit dated after closing is rejected and stays on the phone', async () => {
  const id = await editAfterClosing();
  await phone.goOnline();
  await phone.restart();

  expect(await phone.listCoupons()).toMatchObject([
    { id, name: 'Late', syncState: 'rejected', rejectionCode: 'matchday_closed' },
  ]);
  expect(backend.listNames()).toEqual(['In time']);
});

test('a rejected edit does not block the next upload', async () => {
  const closingTime = CLOSING_TIME + 600 * MINUTE_MS;
  const next = backend.api.admin.publishMatchday(buildPublication({ number: 24, closingTime }));
  await editAfterClosing();
  await phone.save('Next matchday', { matchdayId: next.id });
  await phone.goOnline();

  expect(backend.listNames()).toEqual(['In time', 'Next matchday']);
});

test("discarding a rejected edit shows the server's version", async () => {
  const id = await editAfterClosing();
  await phone.goOnline();
  await phone.actions.discardRejected({ id });

  expect(await phone.listCoupons()).toMatchObject([{ name: 'In time', syncState: 'synced' }]);
});

test('a rejected coupon uploads on a retry once its matchday is published', async () => {
  const id = await phone.save('Early', { matchdayId: '2026-27-24' });
  await phone.sync();
  expect((await phone.getCoupon(id)).rejectionCode).toBe('matchday_not_found');

  backend.api.admin.publishMatchday(buildPublication({ number: 24, closingTime: CLOSING_TIME }));
  await phone.actions.retryRejected({ id });
  await phone.sync();
  expect(backend.listNames()).toEqual(['Early']);
});

test('a bought mark syncs after closing', async () => {
  const id = await phone.save('Bought');
  await phone.sync();
  backend.clock.now = CLOSING_TIME + MINUTE_MS;
  await phone.actions.setBought({ id }, true);
  await phone.sync();

  expect(backend.api.coupons.list(EMAIL)).toMatchObject([{ id, status: 'bought' }]);
});

test('a deletion made offline before closing syncs after it', async () => {
  const id = await phone.save('Deleted');
  await phone.goOffline();
  await phone.actions.deleteCoupon({ id });
  backend.clock.now = CLOSING_TIME + MINUTE_MS;
  await phone.goOnline();

  expect(backend.listNames()).toEqual([]);
});

test('a deletion dated after closing brings the coupon back', async () => {
  const id = await phone.save('Kept');
  await phone.sync();
  backend.clock.now = CLOSING_TIME + MINUTE_MS;
  await phone.actions.deleteCoupon({ id });
  await phone.sync();

  expect(await phone.listCoupons()).toMatchObject([{ id, syncState: 'synced' }]);
});

test('a lost response to a create, then an edit, leaves one coupon with the edit', async () => {
  phone.loseNextResponse('PUT');
  const id = await phone.save('Created');
  await phone.sync();
  expect(backend.listNames()).toEqual(['Created']);

  await phone.edit(id, 'Edited');
  await phone.goOnline();
  expect(backend.api.coupons.list(EMAIL)).toMatchObject([{ id, name: 'Edited' }]);
  expect(await phone.listCoupons()).toMatchObject([{ id, name: 'Edited', syncState: 'synced' }]);
});

test('an unacknowledged write is resent unchanged before a newer one', async () => {
  const id = await phone.save('Created');
  await phone.sync();
  const bodies = [];
  phone.device.handleRequest = async (request) => {
    if (request.method === 'PUT') bodies.push(await request.clone().json());
    return backend.api.fetch(request);
  };
  phone.loseNextResponse('PUT');
  await phone.edit(id, 'First edit');
  await phone.sync();
  await phone.edit(id, 'Second edit');
  await phone.goOnline();

  expect(bodies.map(({ name }) => name)).toEqual(['First edit', 'First edit', 'Second edit']);
  expect(bodies[1]).toEqual(bodies[0]);
});

test('changes upload in the order they were made, across a restart', async () => {
  await phone.goOffline();
  const ids = [];
  for (let index = 0; index < 12; index += 1) ids.push(await phone.save(`Coupon ${index}`));
  await phone.restart();
  await phone.edit(ids[0], 'Edited');
  await phone.sync();
  phone.device.requests = [];
  await phone.goOnline();

  expect(phone.device.requests.filter((request) => request.startsWith('PUT'))).toEqual(
    [...ids, ids[0]].map((id) => `PUT /v1/coupons/${id}`),
  );
});

test.each([
  ['a 503', () => Response.json({ code: 'unavailable' }, { status: 503 })],
  ['a 429', () => Response.json({ code: 'rate_limited' }, { status: 429 })],
  ["a proxy's 403", () => new Response('<h1>Forbidden</h1>', { status: 403 })],
  ["a captive portal's 200", () => new Response('<h1>Welcome</h1>')],
])('%s leaves the coupon pending', async (_, createResponse) => {
  phone.device.handleRequest = async () => createResponse();
  const id = await phone.save('Waiting');
  await phone.sync();

  expect((await phone.getCoupon(id)).syncState).toBe('pending');
});

test('an unreadable queued change stays in storage and does not block the queue', async () => {
  await phone.goOffline();
  const id = await phone.save('Damaged');
  await phone.save('Intact');
  const { values } = phone.device.services.storage;
  const damagedKey = [...values.keys()].find((key) => key.includes(id));
  values.set(damagedKey, '{"content":');
  await phone.restart();
  await phone.goOnline();

  expect(backend.listNames()).toEqual(['Intact']);
  expect(values.get(damagedKey)).toBe('{"content":');
});
