import type { components, paths } from '@/shared/api/schema.generated';

export type Schemas = components['schemas'];
export type Matchday = Schemas['Matchday'];
export type Match = Schemas['Match'];

type PutBody<Path extends keyof paths> = paths[Path] extends {
  put: { requestBody: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

export type Publication = PutBody<'/v1/admin/matchdays/{id}'>;
export type ResultInput = PutBody<'/v1/admin/matchdays/{id}/matches/{position}/result'>;
export type PrizeInput = PutBody<'/v1/admin/matchdays/{id}/prizes'>['prizes'][number];

/** The admin's operations. The in-memory API is synchronous; the real server's client is not. */
export interface MatchdayAdmin {
  /** Every matchday, newest `closesAt` first. */
  listMatchdays(): Matchday[] | Promise<Matchday[]>;
  publishMatchday(publication: Publication): Matchday | Promise<Matchday>;
  setResult(id: string, position: number, result: ResultInput): Matchday | Promise<Matchday>;
  setPrizes(id: string, prizes: PrizeInput[]): Matchday | Promise<Matchday>;
}

export function getMatchdayId({ season, number }: { season: string; number: number }): string {
  return `${season}-${number}`;
}
