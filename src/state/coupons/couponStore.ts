import type { KeyValueStorage } from '@/shared/services/types';

import { createCouponActions, type CouponActionOptions, type CouponActions } from './couponActions';
import { CouponRepository } from './CouponRepository';
import { CouponView } from './CouponView';
import { getAccountOwner, GUEST_OWNER } from './entryKey';

export interface CouponStore {
  repository: CouponRepository;
  view: CouponView;
  actions: CouponActions;
  /** Selects whose coupons are shown; null is the guest. Nothing is shown before the first call. */
  setAccountEmail(email: string | null): void;
}

export interface CouponStoreOptions extends Omit<CouponActionOptions, 'repository' | 'getOwner'> {
  storage: KeyValueStorage;
}

export function createCouponStore({ storage, ...options }: CouponStoreOptions): CouponStore {
  const repository = new CouponRepository(storage);
  const view = new CouponView(repository);
  let resolveFirstOwner: (owner: string) => void;
  let currentOwner = new Promise<string>((resolve) => {
    resolveFirstOwner = resolve;
  });

  return {
    repository,
    view,
    actions: createCouponActions({ ...options, repository, getOwner: () => currentOwner }),
    setAccountEmail(email) {
      const owner = email === null ? GUEST_OWNER : getAccountOwner(email);
      resolveFirstOwner(owner);
      currentOwner = Promise.resolve(owner);
      view.setOwners(email === null ? [GUEST_OWNER] : [owner, GUEST_OWNER]);
      void view.loadIndex();
    },
  };
}
