import { BACKENDS } from './backends';
import { createCoupon, deleteCoupon, downloadPage, editCoupon, setUpCouponSuite } from './coupons';
import { buildProblem, signIn } from './requests';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const suite = setUpCouponSuite(startBackend);

  it('gives a new account an empty page with a cursor', async () => {
    expect(await downloadPage(suite.client)).toEqual({
      coupons: [],
      deletedIds: [],
      nextCursor: expect.any(String),
      hasMore: false,
      syncEpoch: expect.any(String),
      restoredRevision: 0,
    });
  });

  it('pages in the order of the writes', async () => {
    const first = await createCoupon(suite.client);
    const second = await createCoupon(suite.client);

    const firstPage = await downloadPage(suite.client, { limit: '1' });
    const secondPage = await downloadPage(suite.client, {
      limit: '1',
      cursor: firstPage.nextCursor,
    });

    expect(firstPage).toMatchObject({ coupons: [first], hasMore: true });
    expect(secondPage).toMatchObject({ coupons: [second], hasMore: false });
  });

  it('lists only the latest state of what changed since the cursor', async () => {
    await createCoupon(suite.client);
    const coupon = await createCoupon(suite.client);
    const { nextCursor: cursor } = await downloadPage(suite.client);
    const { body: edited } = await editCoupon(suite.client, coupon, { name: 'Edited' });
    const deleted = await createCoupon(suite.client);
    await deleteCoupon(suite.client, deleted);

    expect(await downloadPage(suite.client, { cursor })).toMatchObject({
      coupons: [edited],
      deletedIds: [deleted.id],
    });
  });

  it('keeps the cursor while nothing changes', async () => {
    await createCoupon(suite.client);
    const { nextCursor: cursor } = await downloadPage(suite.client);

    expect(await downloadPage(suite.client, { cursor })).toMatchObject({
      coupons: [],
      nextCursor: cursor,
    });
  });

  it("starts from the beginning with another account's cursor", async () => {
    const { client: otherClient } = await signIn(suite.backend);
    await createCoupon(otherClient);
    const { nextCursor: cursor } = await downloadPage(otherClient);
    const coupon = await createCoupon(suite.client);

    expect((await downloadPage(suite.client, { cursor })).coupons).toEqual([coupon]);
  });

  it.each([
    ['cursor', 'text'],
    ['limit', '0'],
    ['limit', '501'],
  ])('refuses %s=%s', async (field, value) => {
    const response = await suite.client.get(`/v1/coupons?${field}=${value}`);

    expect(response).toMatchObject(buildProblem(400, 'invalid_request', field));
  });

  describe('after the sync epoch changes', () => {
    it('starts from the beginning, and reports the revision at the change', async () => {
      const earlier = await createCoupon(suite.client);
      const { nextCursor: cursor, syncEpoch } = await downloadPage(suite.client);
      await suite.backend.changeSyncEpoch();
      const later = await createCoupon(suite.client);

      const page = await downloadPage(suite.client, { cursor });

      expect(page).toMatchObject({ coupons: [earlier, later], restoredRevision: earlier.revision });
      expect(page.syncEpoch).not.toBe(syncEpoch);
    });

    it('refuses writes that name the previous epoch', async () => {
      const { syncEpoch } = await downloadPage(suite.client);
      const coupon = await createCoupon(suite.client, { syncEpoch });

      await suite.backend.changeSyncEpoch();

      const expected = buildProblem(409, 'sync_epoch_changed');
      expect(await editCoupon(suite.client, coupon, { name: 'Edited', syncEpoch })).toMatchObject(
        expected,
      );
      expect(await deleteCoupon(suite.client, coupon, { syncEpoch })).toMatchObject(expected);
    });
  });
});
