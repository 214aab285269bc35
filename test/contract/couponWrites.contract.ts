import { randomUUID } from 'node:crypto';

import { BACKENDS } from './backends';
import {
  BEFORE_CLOSING,
  buildPicks,
  CLOSING_TIME,
  createCoupon,
  deleteCoupon,
  downloadPage,
  editCoupon,
  publishMatchday,
  putCoupon,
  setUpCouponSuite,
} from './coupons';
import { buildProblem, signIn } from './requests';

const EDIT = { picks: buildPicks('X') };

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const suite = setUpCouponSuite(startBackend);
  const getCoupon = (id: string) => suite.client.get(`/v1/coupons/${id}`);

  describe('PUT', () => {
    it('answers a repeated create with the same coupon', async () => {
      const coupon = await createCoupon(suite.client);

      expect((await putCoupon(suite.client, coupon.id)).body).toEqual(coupon);
    });

    it('gives an edit the next revision of the account', async () => {
      const coupon = await createCoupon(suite.client);
      await createCoupon(suite.client);

      expect((await editCoupon(suite.client, coupon, EDIT)).body).toMatchObject({
        ...EDIT,
        revision: 3,
      });
    });

    it('creates an unknown id whatever its base revision', async () => {
      expect(await createCoupon(suite.client, { baseRevision: 7 })).toMatchObject({ revision: 1 });
    });

    it('refuses other content on a stale revision, and keeps the newer coupon', async () => {
      const coupon = await createCoupon(suite.client);
      const { body: newer } = await editCoupon(suite.client, coupon, EDIT);

      const response = await editCoupon(suite.client, coupon, { name: 'Stale' });

      expect(response).toMatchObject(buildProblem(409, 'revision_conflict'));
      expect((await getCoupon(coupon.id)).body).toEqual(newer);
    });

    it('refuses an edit dated at the closing time', async () => {
      const coupon = await createCoupon(suite.client);

      const response = await editCoupon(suite.client, coupon, { ...EDIT, updatedAt: CLOSING_TIME });

      expect(response).toMatchObject(buildProblem(409, 'matchday_closed', 'updatedAt'));
    });

    it('refuses to move a coupon to another matchday', async () => {
      const coupon = await createCoupon(suite.client);
      const { id: matchdayId } = await publishMatchday(suite.backend, 24);

      const response = await editCoupon(suite.client, coupon, { matchdayId });

      expect(response).toMatchObject(buildProblem(400, 'invalid_request', 'matchdayId'));
    });

    it('marks and unmarks a coupon as bought after closing', async () => {
      const coupon = await createCoupon(suite.client);

      const { body: bought } = await editCoupon(suite.client, coupon, {
        boughtAt: new Date().toISOString(),
      });
      const { body: unmarked } = await editCoupon(suite.client, bought, { boughtAt: null });

      expect([bought.status, unmarked.status]).toEqual(['bought', 'saved']);
    });

    it('refuses to edit a bought coupon', async () => {
      const coupon = await createCoupon(suite.client, { boughtAt: BEFORE_CLOSING });

      expect(await editCoupon(suite.client, coupon, EDIT)).toMatchObject(
        buildProblem(409, 'coupon_bought'),
      );
    });

    it('accepts an edit that also removes the bought mark', async () => {
      const coupon = await createCoupon(suite.client, { boughtAt: BEFORE_CLOSING });

      expect((await editCoupon(suite.client, coupon, { ...EDIT, boughtAt: null })).status).toBe(
        200,
      );
    });
  });

  describe('DELETE', () => {
    it('removes the coupon, and is repeatable', async () => {
      const coupon = await createCoupon(suite.client);

      expect((await deleteCoupon(suite.client, coupon)).status).toBe(204);
      expect((await deleteCoupon(suite.client, coupon)).status).toBe(204);

      expect(await getCoupon(coupon.id)).toMatchObject(buildProblem(404, 'not_found'));
    });

    it('refuses a later PUT of the id, even if the create had not arrived', async () => {
      const id = randomUUID();
      await deleteCoupon(suite.client, { id, revision: 0 });

      expect(await putCoupon(suite.client, id)).toMatchObject(buildProblem(409, 'coupon_deleted'));
    });

    it('refuses a stale revision, and keeps the newer coupon', async () => {
      const coupon = await createCoupon(suite.client);
      const { body: newer } = await editCoupon(suite.client, coupon, EDIT);

      expect(await deleteCoupon(suite.client, coupon)).toMatchObject(
        buildProblem(409, 'revision_conflict'),
      );
      expect((await getCoupon(coupon.id)).body).toEqual(newer);
    });

    it('refuses a deletion dated at the closing time', async () => {
      const coupon = await createCoupon(suite.client);

      const response = await deleteCoupon(suite.client, coupon, { deletedAt: CLOSING_TIME });

      expect(response).toMatchObject(buildProblem(409, 'matchday_closed', 'deletedAt'));
    });
  });

  it("does not let one account read, overwrite or delete another's coupon", async () => {
    const coupon = await createCoupon(suite.client);
    const { client: otherClient } = await signIn(suite.backend);

    expect((await otherClient.get(`/v1/coupons/${coupon.id}`)).status).toBe(404);
    expect((await downloadPage(otherClient)).coupons).toEqual([]);
    await editCoupon(otherClient, coupon, EDIT);
    await deleteCoupon(otherClient, coupon);

    expect((await getCoupon(coupon.id)).body).toEqual(coupon);
  });
});
