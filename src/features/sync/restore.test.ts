import { createBackend, createSignedInPhone, EMAIL } from '../../../test/sync/TestPhone';

let backend;
let phone;
let otherPhone;
let id;
let dump;

beforeEach(async () => {
  backend = createBackend();
  phone = await createSignedInPhone(backend);
  otherPhone = await createSignedInPhone(backend);
  id = await phone.save('In the dump');
  await phone.sync();
  await otherPhone.sync();
  dump = backend.api.coupons.dump();
});

async function restoreDump() {
  await phone.sync();
  backend.api.coupons.restore(dump);
}

async function expectNamesAfterSync(names) {
  await phone.goOnline();
  expect(backend.listNames()).toEqual(names);
  expect(await phone.listNames()).toEqual(names);
}

test('a coupon that the server lost is uploaded again under its id', async () => {
  const lostId = await phone.save('After the dump');
  await restoreDump();

  await expectNamesAfterSync(['After the dump', 'In the dump']);
  expect((await phone.getCoupon(lostId)).syncState).toBe('synced');
});

test("an edit that the server lost replaces the dump's version", async () => {
  await phone.edit(id, 'Edited after the dump');
  await restoreDump();

  await expectNamesAfterSync(['Edited after the dump']);
});

test('a bought mark that the server lost is uploaded again', async () => {
  await phone.actions.setBought({ id }, true);
  await restoreDump();
  await phone.sync();

  expect(backend.api.coupons.list(EMAIL)).toMatchObject([{ id, status: 'bought' }]);
});

test('a pending edit on top of a lost one leaves one coupon', async () => {
  await phone.edit(id, 'Lost edit');
  await phone.goOffline();
  await phone.edit(id, 'Pending edit');
  await restoreDump();

  await expectNamesAfterSync(['Pending edit']);
});

test("a reused revision does not overwrite another phone's edit", async () => {
  await phone.edit(id, 'Lost edit');
  await phone.goOffline();
  await phone.edit(id, 'Pending edit');
  await restoreDump();
  await otherPhone.edit(id, 'Edited after the restore');
  await otherPhone.sync();

  await expectNamesAfterSync(['Edited after the restore', 'Pending edit']);
});

test('a lost edit survives a deletion of the restored version', async () => {
  await phone.edit(id, 'Lost edit');
  await restoreDump();
  await otherPhone.actions.deleteCoupon({ id });
  await otherPhone.sync();

  await expectNamesAfterSync(['Lost edit']);
});

test("a phone that was behind takes the server's version and makes no copy", async () => {
  await restoreDump();
  await otherPhone.edit(id, 'Edited after the restore');
  await otherPhone.sync();

  await expectNamesAfterSync(['Edited after the restore']);
});

test('a coupon created after the restore is downloaded despite the older cursor', async () => {
  await phone.save('After the dump');
  await restoreDump();
  await otherPhone.save('After the restore');
  await otherPhone.sync();

  await expectNamesAfterSync(['After the dump', 'After the restore', 'In the dump']);
});

test('an account that the restore removed gets its coupons back at its next sign-in', async () => {
  await phone.sync();
  await otherPhone.runtime.deleteAccount();
  backend.api.changeSyncEpoch();
  await phone.sync();
  await phone.signIn();

  await expectNamesAfterSync(['In the dump']);
});
