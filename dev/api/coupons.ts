import * as v from 'valibot';

import type { AccountsApi } from './accounts';
import type { ApiContext } from './context';
import { openCouponStore, type CouponStore, type CouponTable } from './couponStore';
import { couponWriteSchema, timestampSchema, validateContent } from './couponValidation';
import {
  createEmptyResponse,
  createFieldError,
  createJsonResponse,
  ProblemError,
} from './responses';
import { readBody, type Route } from './router';
import type { Schemas } from './types';

const MAX_LIMIT = 500;

/** Every account's coupons, by account id. */
export type CouponDump = ReadonlyMap<string, CouponTable>;

export interface CouponsApi {
  routes: Route[];
  /** The account's coupons, by ascending revision. */
  list(email: string): Schemas['Coupon'][];
  dump(): CouponDump;
  /** Puts the coupons back and changes the sync epoch. Accounts and sessions stay. */
  restore(dump: CouponDump): void;
}

const idSchema = v.pipe(v.string(), v.uuid());
const countSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const limitSchema = v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_LIMIT));
const cursorSchema = v.pipe(v.string(), v.regex(/\.\d+$/));

function parseField<Output>(
  field: string,
  value: unknown,
  schema: v.GenericSchema<string, Output>,
): Output {
  const result = v.safeParse(schema, value);
  if (!result.success) throw createFieldError(field, result.issues[0].message);
  return result.output;
}

function copyTables(tables: CouponDump): Map<string, CouponTable> {
  return new Map(
    [...tables].map(([id, table]) => [id, { ...table, rowsById: new Map(table.rowsById) }]),
  );
}

function createCouponResponse(store: CouponStore, id: string): Response {
  const coupon = store.findCoupon(id);
  if (!coupon) throw new ProblemError(404, 'not_found', `coupon ${id} does not exist`);
  return createJsonResponse(coupon);
}

export function createCouponsApi(context: ApiContext, accounts: AccountsApi): CouponsApi {
  let tablesByAccountId = new Map<string, CouponTable>();

  function getTable(accountId: string): CouponTable {
    const syncEpoch = context.getSyncEpoch();
    const emptyTable = { revision: 0, restoredRevision: 0, syncEpoch, rowsById: new Map() };
    const table = tablesByAccountId.get(accountId) ?? emptyTable;
    if (table.syncEpoch !== syncEpoch) {
      table.syncEpoch = syncEpoch;
      table.restoredRevision = table.revision;
    }
    tablesByAccountId.set(accountId, table);
    return table;
  }

  function openStore(accountId: string, syncEpoch: string | null = null): CouponStore {
    if (syncEpoch !== null && syncEpoch !== context.getSyncEpoch()) {
      throw new ProblemError(409, 'sync_epoch_changed', 'syncEpoch precedes a database restore');
    }
    return openCouponStore(getTable(accountId), context);
  }

  /** Unlike the server's, a page has no limit in bytes. */
  function loadPage(accountId: string, query: URLSearchParams): Schemas['CouponPage'] {
    const { syncEpoch, restoredRevision } = getTable(accountId);
    const prefix = `${syncEpoch}.${accountId}.`;
    const limit = parseField('limit', query.get('limit') ?? String(MAX_LIMIT), limitSchema);
    const cursor = parseField('cursor', query.get('cursor') || `${prefix}0`, cursorSchema);
    const startRevision = cursor.startsWith(prefix) ? Number(cursor.slice(prefix.length)) : 0;

    const store = openStore(accountId);
    const remainingRows = store.listRowsAfter(startRevision);
    const rows = remainingRows.slice(0, limit);
    return {
      coupons: rows.flatMap(({ id }) => store.findCoupon(id) ?? []),
      deletedIds: rows.filter(({ content }) => content === null).map(({ id }) => id),
      nextCursor: `${prefix}${rows.at(-1)?.revision ?? startRevision}`,
      hasMore: remainingRows.length > limit,
      syncEpoch,
      restoredRevision,
    };
  }

  const getAccountId = (request: Request): string => accounts.authenticate(request).account.id;

  const routes: Route[] = [
    {
      method: 'GET',
      path: '/v1/coupons',
      handle: ({ request, query }) => createJsonResponse(loadPage(getAccountId(request), query)),
    },
    {
      method: 'GET',
      path: '/v1/coupons/{id}',
      handle: ({ request, params }) =>
        createCouponResponse(
          openStore(getAccountId(request)),
          parseField('id', params.id, idSchema),
        ),
    },
    {
      method: 'PUT',
      path: '/v1/coupons/{id}',
      async handle({ request, params }) {
        const accountId = getAccountId(request);
        const id = parseField('id', params.id, idSchema);
        const { baseRevision, syncEpoch, ...input } = await readBody(request, couponWriteSchema);
        const content = validateContent(input);
        const store = openStore(accountId, syncEpoch);
        store.putCoupon(id, content, baseRevision);
        return createCouponResponse(store, id);
      },
    },
    {
      method: 'DELETE',
      path: '/v1/coupons/{id}',
      handle({ request, params, query }) {
        const accountId = getAccountId(request);
        const id = parseField('id', params.id, idSchema);
        const baseRevision = parseField('baseRevision', query.get('baseRevision'), countSchema);
        const deletedAt = parseField('deletedAt', query.get('deletedAt'), timestampSchema);
        openStore(accountId, query.get('syncEpoch')).deleteCoupon(id, deletedAt, baseRevision);
        return createEmptyResponse();
      },
    },
  ];

  return {
    routes,
    list(email) {
      const account = accounts.findAccount(email);
      if (!account) return [];
      const store = openStore(account.id);
      return store.listRowsAfter(0).flatMap(({ id }) => store.findCoupon(id) ?? []);
    },
    dump: () => copyTables(tablesByAccountId),
    restore(dump) {
      tablesByAccountId = copyTables(dump);
      context.changeSyncEpoch();
    },
  };
}
