import * as fc from 'fast-check';

import {
  CLOSING_TIME,
  createBackend,
  createSignedInPhone,
  EMAIL,
} from '../../../test/sync/TestPhone';

const SEED = 20270116;
const RUN_COUNT = 80;

const PHONE_STEP_WEIGHTS = {
  save: 3,
  edit: 6,
  delete: 2,
  toggleBought: 2,
  goOffline: 3,
  goOnline: 4,
  loseResponse: 3,
  restart: 1,
  crashDuringSync: 2,
};

function createStepsArbitrary(weights) {
  const kinds = Object.entries(weights).flatMap(([kind, weight]) => Array(weight).fill(kind));
  const step = fc.record({
    kind: fc.constantFrom(...kinds),
    phoneIndex: fc.nat(1),
    choice: fc.nat(5),
    // Otherwise the next step runs while this one's sync is in flight.
    waitsForSync: fc.boolean(),
  });
  return fc.array(step, { minLength: 10, maxLength: 50, size: 'max' });
}

/**
 * Every save has its own name. A name stays expected until a user who sees it edits or deletes that
 * coupon: any other way for it to disappear is a loss.
 */
async function runScenario(steps) {
  const backend = createBackend();
  const phones = [await createSignedInPhone(backend), await createSignedInPhone(backend)];
  const expectedNames = new Set();
  let dump = backend.api.coupons.dump();

  for (const [stepIndex, { kind, phoneIndex, choice, waitsForSync }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const coupons = await phone.listCoupons();
    const coupon = coupons[choice % coupons.length];
    const name = `Step ${stepIndex}`;
    const runners = {
      async save() {
        await phone.save(name);
        expectedNames.add(name);
      },
      async edit() {
        if (!coupon || coupon.boughtAt) return;
        const content = { ...coupon, name, updatedAt: phone.advanceClock() };
        await phone.actions.saveCoupon(coupon.id, content, coupon.updatedAt);
        expectedNames.delete(coupon.name);
        expectedNames.add(name);
      },
      async delete() {
        if (!coupon) return;
        await phone.actions.deleteCoupon(coupon);
        expectedNames.delete(coupon.name);
      },
      async toggleBought() {
        phone.advanceClock();
        if (coupon) await phone.actions.setBought(coupon, !coupon.boughtAt);
      },
      goOffline: () => (phone.device.isServerReachable = false),
      goOnline: () => void phone.goOnline(),
      loseResponse: () =>
        phone.loseNextResponse(['PUT', 'PUT', 'PUT', 'DELETE', 'GET', 'POST'][choice]),
      restart: () => phone.restart(),
      async crashDuringSync() {
        phone.writesUntilCrash = choice;
        await phone.goOnline();
        await phone.restart();
      },
      closeMatchday: () => (backend.clock.now = Math.max(backend.clock.now, CLOSING_TIME)),
      dump: () => (dump = backend.api.coupons.dump()),
      restore: () => backend.api.coupons.restore(dump),
    };
    await runners[kind]();
    if (waitsForSync) await phone.sync();
  }

  for (const phone of [...phones, ...phones]) {
    phone.device.handleRequest = backend.api.fetch;
    await phone.goOnline();
  }
  return { backend, phones, expectedNames };
}

const summarize = (coupons) =>
  coupons.map(({ id, name, boughtAt }) => `${id} ${name} ${boughtAt !== null}`).sort();

async function expectConvergenceWithoutLoss(steps) {
  const { backend, phones, expectedNames } = await runScenario(steps);
  const serverCoupons = backend.api.coupons.list(EMAIL);
  const survivingNames = backend.listNames();

  for (const phone of phones) {
    const coupons = await phone.listCoupons();
    const rejected = coupons.filter((coupon) => coupon.syncState === 'rejected');
    const isNotRejected = ({ id }) => !rejected.some((coupon) => coupon.id === id);
    expect(phone.runtime.coupons.view.store.getState().pendingCount).toBe(0);
    expect(summarize(coupons.filter(isNotRejected))).toEqual(
      summarize(serverCoupons.filter(isNotRejected)),
    );
    survivingNames.push(...rejected.map((coupon) => coupon.name));
  }
  expect(survivingNames).toEqual(expect.arrayContaining([...expectedNames]));
}

test.each([
  ['while the matchday is open', {}],
  ['when the matchday closes', { closeMatchday: 1 }],
  ['when the database is restored', { dump: 1, restore: 1 }],
])('two phones end equal to the server and lose no saved content %s', async (_, serverSteps) => {
  const steps = createStepsArbitrary({ ...PHONE_STEP_WEIGHTS, ...serverSteps });
  await fc.assert(fc.asyncProperty(steps, expectConvergenceWithoutLoss), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
