import { AccountRuntime } from '@/features/sync/AccountRuntime';
import { createApiClient } from '@/shared/api/client';
import { MINUTE_MS } from '@/shared/time/clock';
import { requestCode } from '@/state/session';

import { createMemoryApi } from '../../dev/api/memoryApi';
import { buildPublication } from '../../dev/sample-data/publication';
import { createFakeDevice } from '../fakeDevice';
import { buildContent, getNames, readCoupons } from './buildContent';

export const EMAIL = 'player@example.com';
export const CLOSING_TIME = Date.parse('2027-01-16T13:00:00Z');

/** The in-memory API with one matchday on sale, and the clock that it shares with its phones. */
export function createBackend() {
  const clock = { now: Date.parse('2027-01-15T09:00:00Z') };
  const api = createMemoryApi({ getTime: () => clock.now });
  api.admin.publishMatchday(buildPublication({ closingTime: CLOSING_TIME }));
  let idCount = 0;
  // Ids break ties in a list's order, so random ones would make a seeded run unrepeatable.
  const createId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  return { api, clock, createId, listNames: (email = EMAIL) => getNames(api.coupons.list(email)) };
}

export async function createSignedInPhone(backend, email = EMAIL) {
  const phone = new TestPhone(backend);
  await phone.restart();
  await phone.signIn(email);
  return phone;
}

/** The session, store and sync of one phone, with no screens and no retry timers. */
export class TestPhone {
  /** The app dies instead of making the storage write after this many. */
  writesUntilCrash = Infinity;

  constructor(backend) {
    this.backend = backend;
    this.device = createFakeDevice(backend.api, { createId: backend.createId });
    this.launchCount = 0;
  }

  /** Kills the running app, whose later writes and requests fail, and launches it again. */
  async restart() {
    const { services } = this.device;
    const launch = (this.launchCount += 1);
    this.writesUntilCrash = Infinity;
    const guard =
      (call, isWrite) =>
      async (...parameters) => {
        if (launch === this.launchCount && isWrite) this.writesUntilCrash -= 1;
        if (launch !== this.launchCount || this.writesUntilCrash < 0) throw new Error('App killed');
        return call(...parameters);
      };
    // A crash can fall between the keys of one batch.
    const writeEach = (call) => async (items) => {
      for (const item of items) await guard(call, true)([item]);
    };
    const storage = {
      ...services.storage,
      setItem: guard(services.storage.setItem, true),
      multiSet: writeEach(services.storage.multiSet),
      multiRemove: writeEach(services.storage.multiRemove),
    };
    this.api = createApiClient(
      { ...services, fetch: guard(services.fetch, false) },
      { recordServerDate() {} },
    );
    const getNow = () => this.backend.clock.now;
    this.runtime = new AccountRuntime({ ...services, storage, api: this.api, getNow });
    await this.runtime.sessions.restore();
  }

  async signIn(email = EMAIL) {
    // The server sends an address at most five codes an hour.
    this.backend.clock.now += 15 * MINUTE_MS;
    await requestCode(this.api, email, 'en');
    await this.runtime.sessions.signIn(email, this.backend.api.accounts.getLastCode(email));
    await this.sync();
  }

  sync() {
    return this.runtime.scheduler.run();
  }

  async goOffline() {
    await this.sync();
    this.device.isServerReachable = false;
  }

  goOnline() {
    this.device.isServerReachable = true;
    return this.sync();
  }

  /** The server handles the next `method` request, and the connection drops before its response. */
  loseNextResponse(method) {
    const { handleRequest } = this.device;
    this.device.handleRequest = async (request) => {
      const response = await handleRequest(request);
      if (request.method !== method) return response;
      this.device.handleRequest = handleRequest;
      this.device.isServerReachable = false;
      throw new TypeError('Network request failed');
    };
  }

  get actions() {
    return this.runtime.coupons.actions;
  }

  get session() {
    return this.runtime.sessions.store.getState();
  }

  save(name, overrides = {}) {
    const content = buildContent({ name, updatedAt: this.advanceClock(), ...overrides });
    return this.actions.saveCoupon(this.backend.createId(), content, null);
  }

  async edit(id, name) {
    const coupon = await this.getCoupon(id);
    const content = { ...coupon, name, updatedAt: this.advanceClock() };
    return this.actions.saveCoupon(id, content, coupon.updatedAt);
  }

  listCoupons() {
    return readCoupons(this.runtime.coupons);
  }

  async listNames() {
    return getNames(await this.listCoupons());
  }

  async getCoupon(id) {
    return (await this.listCoupons()).find((coupon) => coupon.id === id);
  }

  advanceClock() {
    this.backend.clock.now += 1;
    return new Date(this.backend.clock.now).toISOString();
  }
}
