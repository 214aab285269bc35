import type { matchday as english } from '../en/matchday';

export const matchday: typeof english = {};
