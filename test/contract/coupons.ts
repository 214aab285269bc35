import { randomUUID } from 'node:crypto';

import { buildPublication } from '../../dev/sample-data/publication';
import type { Backend } from './backends';
import { signIn, type Client } from './requests';

// The matchday has closed already, so every accepted write is one that arrives late.
export const BEFORE_CLOSING = '2020-11-21T12:55:00.123Z';
export const CLOSING_TIME = '2020-11-21T13:00:00Z';

export async function publishMatchday(backend: Backend, number = 23) {
  const closingTime = Date.parse(CLOSING_TIME);
  return backend.admin.publishMatchday(buildPublication({ closingTime, number }));
}

/** 14 picks: `leadingPicks`, then home wins. */
export function buildPicks(...leadingPicks: string[]) {
  return [...leadingPicks, ...Array(14).fill('1')].slice(0, 14);
}

export function buildContent(overrides: object = {}) {
  return {
    matchdayId: '2026-27-23',
    name: null,
    mode: 'single',
    picks: buildPicks(),
    pleno: { home: 'M', away: '0' },
    columns: null,
    boughtAt: null,
    createdAt: BEFORE_CLOSING,
    updatedAt: BEFORE_CLOSING,
    ...overrides,
  };
}

export function putCoupon(client: Client, id: string, overrides: object = {}) {
  return client.put(`/v1/coupons/${id}`, buildContent({ baseRevision: 0, ...overrides }));
}

/** Returns the stored coupon. */
export async function createCoupon(client: Client, overrides: object = {}) {
  const { status, body } = await putCoupon(client, randomUUID(), overrides);
  expect(status).toBe(200);
  return body;
}

export function editCoupon(
  client: Client,
  coupon: { id: string; revision: number },
  changes: object,
) {
  return putCoupon(client, coupon.id, { ...coupon, baseRevision: coupon.revision, ...changes });
}

export function deleteCoupon(
  client: Client,
  coupon: { id: string; revision: number },
  overrides: Record<string, string> = {},
) {
  const query = { baseRevision: String(coupon.revision), deletedAt: BEFORE_CLOSING, ...overrides };
  return client.delete(`/v1/coupons/${coupon.id}?${new URLSearchParams(query)}`);
}

export async function downloadPage(client: Client, query: Record<string, string> = {}) {
  return (await client.get(`/v1/coupons?${new URLSearchParams(query)}`)).body;
}

/** Registers hooks that give the suite one published matchday, and each test a new account. */
export function setUpCouponSuite(startBackend: () => Promise<Backend>) {
  const suite = {} as { backend: Backend; client: Client };
  beforeAll(async () => {
    suite.backend = await startBackend();
    await publishMatchday(suite.backend);
  });
  beforeEach(async () => {
    suite.client = (await signIn(suite.backend)).client;
  });
  afterAll(() => suite.backend.stop());
  return suite;
}
