import { isSameContent, isSyncedKey } from '@/state/coupons';

import { type Checkpoint, writeCheckpoint } from './checkpoint';
import type { CouponPage } from './couponApi';
import { requeueLostCoupons } from './restore';
import { createSyncedEntry, getSyncedKeys, type SyncContext } from './syncContext';

/**
 * Brings the `synced` entries up to date and resolves to the server's sync epoch. Local changes are
 * separate entries, so a download cannot replace them.
 */
export async function downloadCoupons(
  context: SyncContext,
  checkpoint: Checkpoint | null,
): Promise<string> {
  let page = await context.api.listCoupons(checkpoint?.cursor);
  const syncedKeys = await context.runExclusive(() =>
    context.repository.listKeys(context.owner).filter(isSyncedKey),
  );

  if (page.syncEpoch !== checkpoint?.syncEpoch && syncedKeys.length > 0) {
    // Only the whole list shows which coupons the restored database lacks.
    const wholeList = await downloadRemainingPages(context, page);
    await context.runExclusive(() => requeueLostCoupons(context, syncedKeys, wholeList));
    page = wholeList;
  } else if (context.accountId !== checkpoint?.accountId) {
    // Same database, same e-mail address, another id: the account was deleted on another device.
    await context.runExclusive(() => context.repository.commit({ remove: syncedKeys }));
  }

  await storePage(context, page);
  while (page.hasMore) {
    page = await downloadNextPage(context, page);
    await storePage(context, page);
  }
  return page.syncEpoch;
}

async function downloadNextPage(context: SyncContext, previous: CouponPage): Promise<CouponPage> {
  const page = await context.api.listCoupons(previous.nextCursor);
  if (page.syncEpoch !== previous.syncEpoch) {
    throw new Error(
      `syncEpoch changed from ${previous.syncEpoch} to ${page.syncEpoch} mid-download`,
    );
  }
  return page;
}

/** Merges `firstPage` and every later page into one, with the latest state of each coupon. */
async function downloadRemainingPages(
  context: SyncContext,
  firstPage: CouponPage,
): Promise<CouponPage> {
  const pages = [firstPage];
  let lastPage = firstPage;
  while (lastPage.hasMore) {
    lastPage = await downloadNextPage(context, lastPage);
    pages.push(lastPage);
  }
  const deletedIds = pages.flatMap((page) => page.deletedIds);
  const couponsById = new Map(
    pages.flatMap((page) => page.coupons).map((coupon) => [coupon.id, coupon]),
  );
  for (const id of deletedIds) couponsById.delete(id);
  return { ...lastPage, coupons: [...couponsById.values()], deletedIds };
}

/** The checkpoint is written last, so an interrupted page is downloaded again. */
function storePage(context: SyncContext, page: CouponPage): Promise<void> {
  const { repository, storage, owner, accountId } = context;
  return context.runExclusive(async () => {
    const storedEntries = await repository.readValid(
      page.coupons.flatMap(({ id }) => getSyncedKeys(context, id)),
    );
    const storedValues = new Map(storedEntries.map(({ key, value }) => [key.id, value]));
    const changedCoupons = page.coupons.filter(({ id, revision, content }) => {
      const stored = storedValues.get(id);
      return stored?.revision !== revision || !isSameContent(stored.content, content);
    });
    await repository.commit({
      write: changedCoupons.map((coupon) => createSyncedEntry(owner, coupon)),
      remove: page.deletedIds.flatMap((id) => getSyncedKeys(context, id)),
    });
    const { syncEpoch, nextCursor } = page;
    await writeCheckpoint(storage, owner, { accountId, syncEpoch, cursor: nextCursor });
  });
}
