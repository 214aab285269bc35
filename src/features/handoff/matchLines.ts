import type { Match } from '@/shared/api/types';

/** Replaces every line break and run of spaces, so that a name cannot start a line of its own. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\u0085]+/g, ' ').trim();
}

/** One line for each entry of `marks`: `7. Mallorca – Villarreal: X2`. */
export function formatMatchLines(marks: readonly string[], matches: readonly Match[]): string[] {
  return marks.map((mark, index) => {
    const match = matches[index];
    const teams = match ? toSingleLine(`${match.homeTeam} – ${match.awayTeam}: `) : '';
    return [`${index + 1}.`, teams, mark].filter(Boolean).join(' ');
  });
}
