import { MINUTE_MS } from '@/shared/time/clock';

import {
  CLOSING_TIME,
  createBackend,
  createSignedInPhone,
  EMAIL,
} from '../../../test/sync/TestPhone';

let backend;
let first;
let second;
let id;

beforeEach(async () => {
  backend = createBackend();
  first = await createSignedInPhone(backend);
  second = await createSignedInPhone(backend);
  id = await first.save('Original');
  await first.goOffline();
  await second.goOffline();
});

async function syncFirstThenSecond() {
  await first.goOnline();
  await second.goOnline();
  await first.sync();
}

async function expectNamesEverywhere(names) {
  expect([backend.listNames(), await first.listNames(), await second.listNames()]).toEqual([
    names,
    names,
    names,
  ]);
}

test('two phones edit one coupon offline, and both versions survive', async () => {
  await first.edit(id, 'First');
  await second.edit(id, 'Second');
  await syncFirstThenSecond();

  await expectNamesEverywhere(['First', 'Second']);
});

test('the version that uploads second is marked as a copy on its phone', async () => {
  await first.edit(id, 'First');
  await second.edit(id, 'Second');
  await syncFirstThenSecond();

  const copies = (await second.listCoupons()).filter((coupon) => coupon.isConflictCopy);
  expect(copies).toMatchObject([{ name: 'Second', syncState: 'synced' }]);
});

test('a conflict copy made in time is accepted after closing', async () => {
  await first.edit(id, 'First');
  await second.edit(id, 'Second');
  backend.clock.now = CLOSING_TIME + MINUTE_MS;
  await syncFirstThenSecond();

  await expectNamesEverywhere(['First', 'Second']);
});

test('several offline edits in conflict leave one copy, with the last edit', async () => {
  await first.edit(id, 'First');
  await second.edit(id, 'Second, early');
  await second.edit(id, 'Second, late');
  await syncFirstThenSecond();

  await expectNamesEverywhere(['First', 'Second, late']);
});

test('one phone deletes and the other uploads an older edit: the id does not come back', async () => {
  await second.edit(id, 'Older edit');
  await first.actions.deleteCoupon({ id });
  await syncFirstThenSecond();

  await expectNamesEverywhere(['Older edit']);
  expect(backend.api.coupons.list(EMAIL)[0].id).not.toBe(id);
});

test('a deletion of an outdated version keeps the newer one', async () => {
  await first.edit(id, 'Newer');
  await second.actions.deleteCoupon({ id });
  await syncFirstThenSecond();

  await expectNamesEverywhere(['Newer']);
});

test('a deletion reaches the other phone', async () => {
  await first.actions.deleteCoupon({ id });
  await syncFirstThenSecond();

  await expectNamesEverywhere([]);
});

test('two phones mark one coupon as bought, and it is not duplicated', async () => {
  await first.actions.setBought({ id }, true);
  backend.clock.now += MINUTE_MS;
  await second.actions.setBought({ id }, true);
  await syncFirstThenSecond();

  await expectNamesEverywhere(['Original']);
});

test('a bought mark that was removed again does not conflict with an edit', async () => {
  await first.actions.setBought({ id }, true);
  await first.actions.setBought({ id }, false);
  await second.edit(id, 'Edited');
  await syncFirstThenSecond();

  await expectNamesEverywhere(['Edited']);
});

test('a late edit is rejected, not retried, after a bought mark was removed again', async () => {
  await first.actions.setBought({ id }, true);
  await first.actions.setBought({ id }, false);
  backend.clock.now = CLOSING_TIME + MINUTE_MS;
  await second.edit(id, 'Late');
  await syncFirstThenSecond();

  expect((await second.getCoupon(id)).syncState).toBe('rejected');
});

test.each([
  ['an edit', () => first.edit(id, 'First')],
  ['a deletion', () => first.actions.deleteCoupon({ id })],
])('%s in a download does not replace rejected content', async (_, changeOnFirst) => {
  await changeOnFirst();
  backend.clock.now = CLOSING_TIME + MINUTE_MS;
  await second.edit(id, 'Late');
  await second.goOnline();
  await syncFirstThenSecond();

  expect(await second.listCoupons()).toMatchObject([{ id, name: 'Late', syncState: 'rejected' }]);
});

test('a download does not replace an edit saved while it was in flight', async () => {
  await first.edit(id, 'First');
  await first.goOnline();
  second.device.handleRequest = async (request) => {
    second.device.handleRequest = backend.api.fetch;
    const response = await backend.api.fetch(request);
    await second.edit(id, 'Second');
    return response;
  };
  await syncFirstThenSecond();

  await expectNamesEverywhere(['First', 'Second']);
});
