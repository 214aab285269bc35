import { readCheckpoint } from './checkpoint';
import { downloadCoupons } from './download';
import { repairUnreadableCoupons } from './repair';
import type { SyncContext } from './syncContext';
import { isEpochChange, uploadChanges } from './upload';

/** One pass over an account: uploads its queue, then downloads what other phones changed. */
export async function syncAccount(context: SyncContext): Promise<void> {
  const checkpoint = await readCheckpoint(context.storage, context.owner);
  // Without a checkpoint of this account, the stored revisions cannot be trusted until a download.
  if (checkpoint?.accountId === context.accountId) {
    await uploadChanges(context, checkpoint.syncEpoch).catch((error: unknown) => {
      if (!isEpochChange(error)) throw error;
    });
  }
  const syncEpoch = await downloadCoupons(context, checkpoint);
  await uploadChanges(context, syncEpoch);
  await repairUnreadableCoupons(context);
}
