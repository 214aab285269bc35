import { createAccountsApi, type AccountsApi } from './accounts';
import type { ApiContext } from './context';
import { createCouponsApi, type CouponsApi } from './coupons';
import { createInsightsApi, type InsightsApi } from './insights';
import { createInstallationsApi, type InstallationsApi } from './installations';
import { createMatchdayRoutes } from './matchdayRoutes';
import { createMatchdayStore, type MatchdayStore } from './matchdayStore';
import { createEmptyResponse } from './responses';
import { routeRequest, type Route } from './router';

export interface MemoryApiOptions {
  getTime?: ApiContext['getTime'];
  sendSignInCode?: ApiContext['sendSignInCode'];
}

export interface MemoryApi {
  /** Answers for any origin. */
  fetch(request: Request): Promise<Response>;
  /** Delivers the text frames of `/v1/live`. Returns the function that disconnects. */
  connectLiveSocket(onMessage: (text: string) => void): () => void;
  changeSyncEpoch(): void;
  admin: MatchdayStore;
  accounts: AccountsApi;
  coupons: CouponsApi;
  installations: InstallationsApi;
  insights: InsightsApi;
}

const HEALTH_ROUTES: Route[] = [
  { method: 'GET', path: '/healthz', handle: () => createEmptyResponse(200) },
  { method: 'GET', path: '/readyz', handle: () => createEmptyResponse(200) },
];

/** The server's public and session routes, with no server or database. */
export function createMemoryApi({
  getTime = () => Date.now(),
  sendSignInCode = () => {},
}: MemoryApiOptions = {}): MemoryApi {
  // Revisions restart with each instance, so a phone must not compare them with cached ones.
  let syncEpoch = getTime();
  const getSyncEpoch = (): string => String(syncEpoch);
  const changeSyncEpoch = (): void => {
    syncEpoch += 1;
  };

  const matchdays = createMatchdayStore(getTime, getSyncEpoch);
  const context = { getTime, getSyncEpoch, changeSyncEpoch, matchdays, sendSignInCode };
  const accounts = createAccountsApi(context);
  const coupons = createCouponsApi(context, accounts);
  const installations = createInstallationsApi(accounts);
  const insights = createInsightsApi(context);
  const routes = [
    ...HEALTH_ROUTES,
    ...createMatchdayRoutes(matchdays),
    ...[accounts, coupons, installations, insights].flatMap((subject) => subject.routes),
  ];

  return {
    async fetch(request) {
      const response = await routeRequest(routes, request);
      response.headers.set('Date', new Date(getTime()).toUTCString());
      return response;
    },
    connectLiveSocket: (onMessage) =>
      matchdays.subscribe((matchday) => onMessage(JSON.stringify(matchday))),
    changeSyncEpoch,
    admin: matchdays,
    accounts,
    coupons,
    installations,
    insights,
  };
}
