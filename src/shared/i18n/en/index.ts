import { account } from './account';
import { common } from './common';
import { coupons } from './coupons';
import { editor } from './editor';
import { handoff } from './handoff';
import { history } from './history';
import { insights } from './insights';
import { matchday } from './matchday';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { sync } from './sync';
import { tools } from './tools';

export const en = {
  account,
  common,
  coupons,
  editor,
  handoff,
  history,
  insights,
  matchday,
  notifications,
  onboarding,
  sync,
  tools,
};
