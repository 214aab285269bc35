import type { ApiContext } from './context';
import type { Route } from './router';

export interface InsightsApi {
  routes: Route[];
}

export function createInsightsApi(_context: ApiContext): InsightsApi {
  return { routes: [] };
}
