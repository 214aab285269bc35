import {
  type CouponRepository,
  createEntry,
  type Entry,
  GUEST_OWNER,
  isSameContent,
} from '@/state/coupons';

/** Moves the guest's readable coupons to the upload queue of `owner`, with their times unchanged. */
export function moveGuestCoupons(
  repository: CouponRepository,
  owner: string,
  createId: () => string,
): Promise<void> {
  return repository.runExclusive(async () => {
    const guestEntries = await repository.readValid(repository.listKeys(GUEST_OWNER));
    const write: Entry[] = [];
    for (const { key, value } of guestEntries) {
      // The account has the id only if an earlier move was interrupted.
      const accountKeys = repository.getKeys(owner, key.id);
      const accountEntries = await repository.readValid(accountKeys);
      if (accountEntries.some((entry) => isSameContent(entry.value.content, value.content)))
        continue;
      const id = accountKeys.length > 0 ? createId() : key.id;
      const sequence = repository.allocateSequence();
      write.push(createEntry({ owner, id, sequence, state: 'pending' }, value));
    }
    await repository.commit({ write, remove: guestEntries.map(({ key }) => key) });
  });
}
