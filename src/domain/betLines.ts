import { listColumns } from './picks';
import { parsePleno } from './results';
import { ROW_COUNT, type Bets, type Pleno } from './types';

export interface BetLine {
  column: string;
  pleno: Pleno | null;
}

/** `\s` includes the byte order mark. Spreadsheets add the commas, semicolons and quotes. */
const SEPARATORS = /[\s,;|"]+/;
const BET_PATTERN = /^([1X2]{14})(?:([012M])[-–:]?([012M]))?$/;

export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

/** Returns the line's upper-case fields, without its `//` comment. A blank line has none. */
export function splitFields(line: string): string[] {
  const [content = ''] = line.split('//', 1);
  return content.toUpperCase().split(SEPARATORS).filter(Boolean);
}

/** Reads 14 signs and an optional Pleno. */
export function parseBetLine(fields: readonly string[]): BetLine | null {
  const text = fields.join('');
  // Fourteen fields with extra signs are a multiple (`1X X2 1 …`), not a column and a Pleno.
  if (fields.length === ROW_COUNT && text.length > ROW_COUNT) return null;

  const match = BET_PATTERN.exec(text);
  return match?.[1] ? { column: match[1], pleno: parsePleno(match[2], match[3]) } : null;
}

/** Writes one bet a line: 14 signs, then the Pleno's two goals. */
export function formatBetLines(bets: Bets): string {
  const { home, away } = bets.pleno;
  return listColumns(bets)
    .map((column) => column + home + away)
    .join('\n');
}
