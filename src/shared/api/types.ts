import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type Matchday = Schemas['Matchday'];
export type MatchdayStatus = Schemas['MatchdayStatus'];
export type Match = Schemas['Match'];
