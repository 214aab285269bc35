import type { AccountsApi } from './accounts';
import type { ApiContext } from './context';
import type { Route } from './router';

export interface InstallationsApi {
  routes: Route[];
}

export function createInstallationsApi(
  _context: ApiContext,
  _accounts: AccountsApi,
): InstallationsApi {
  return { routes: [] };
}
