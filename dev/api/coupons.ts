import type { AccountsApi } from './accounts';
import type { ApiContext } from './context';
import type { Route } from './router';

export interface CouponsApi {
  routes: Route[];
}

export function createCouponsApi(_context: ApiContext, _accounts: AccountsApi): CouponsApi {
  return { routes: [] };
}
