import type { ApiContext } from './context';
import type { Route } from './router';

export interface AccountsApi {
  routes: Route[];
}

export function createAccountsApi(_context: ApiContext): AccountsApi {
  return { routes: [] };
}
