import { createMemoryStorage } from '../../../test/memoryStorage';
import { createCouponStore } from './couponStore';

// Phones hold these exact strings. A change of format needs a migration, not a change to them.
const VERSION_1_ITEMS = [
  [
    'quince:v1:coupon:guest:2026-27-23:guest-coupon:0:local',
    '{"base":null,"revision":0,"deletedAt":null,"rejectionCode":null,"isConflictCopy":false,"content":{"matchdayId":"2026-27-23","name":"Peña","mode":"multiple","picks":["1X2","X2","1","1","1","1","2","X","2","1","2","2","1","2"],"pleno":{"home":"M","away":"0"},"columns":null,"boughtAt":null,"createdAt":"2026-11-20T09:00:00.000Z","updatedAt":"2026-11-20T09:00:00.000Z"}}',
  ],
  [
    'quince:v1:coupon:player%40example.com:2026-27-23:account-coupon:0:synced',
    '{"base":null,"revision":7,"deletedAt":null,"rejectionCode":null,"isConflictCopy":false,"content":{"matchdayId":"2026-27-23","name":null,"mode":"multiple","picks":["1X","12","1","1","1","1","1","1","1","1","1","1","1","1"],"pleno":{"home":"1","away":"1"},"columns":["11111111111111","X2111111111111"],"boughtAt":"2026-11-20T11:00:00.000Z","createdAt":"2026-11-20T10:00:00.000Z","updatedAt":"2026-11-20T10:00:00.000Z"}}',
  ],
];

it('opens the coupons of storage version 1 unchanged', async () => {
  const storage = createMemoryStorage();
  await storage.multiSet(VERSION_1_ITEMS);
  const store = createCouponStore({ storage, createId: () => 'unused', getNow: Date.now });

  store.setAccountEmail('player@example.com');
  await store.view.loadMatchdays(['2026-27-23']);

  expect(store.view.store.getState().matchdays['2026-27-23'].coupons).toMatchObject(
    VERSION_1_ITEMS.map(([, value]) => JSON.parse(value).content),
  );
});
