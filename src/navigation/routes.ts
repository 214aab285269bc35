import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Draft } from '@/features/editor/draft';

export type TabParams = {
  Home: { matchdayId: string } | undefined;
  Coupons: { matchdayId: string | null } | undefined;
  History: undefined;
  Account: undefined;
};

export type RootStackParams = {
  AgeGate: undefined;
  FirstTutorial: undefined;
  Tutorial: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MatchInfo: { matchdayId: string; position: number };
  MatchdayDetail: { matchdayId: string };
  NotificationSettings: undefined;
  SignIn: undefined;
  Editor: { draft: Draft };
  CouponDetail: { matchdayId: string; couponId: string };
  Handoff: { matchdayId: string; couponIds: string[] };
  ImportBets: { matchdayId: string };
  SeasonTotals: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's interface
    interface RootParamList extends RootStackParams {}
  }
}
