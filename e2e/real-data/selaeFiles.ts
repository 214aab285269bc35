import { readFileSync } from 'node:fs';

import { resolveDataPath } from './realData';

/** The responses that were saved for matchday 23 of 2026-27, in order. */
export const STAGE_FILES = [
  'matchday_23_with_00_results.json',
  'matchday_23_with_06_results.json',
  'matchday_23_with_08_results.json',
  'matchday_23_with_11_results.json',
  'matchday_23_with_14_results.json',
  'matchday_23_final.json',
] as const;

export function readSelaeFile(name: string): string {
  return readFileSync(resolveDataPath('selae', name), 'utf8');
}
