/** Words that many clubs share. One gives a single letter: `Real Madrid` is RMA. */
const PREFIXES = new Set(['real', 'r.', 'at.', 'atlético', 'las', 'la', 'los', 'manchester']);

export function getTeamInitials(team: string): string {
  const [first = '', second] = team
    .replace(/\(\w\)$/, '')
    .trim()
    .split(/\s+/);
  const letters = second && PREFIXES.has(first.toLowerCase()) ? first.charAt(0) + second : first;
  return letters.slice(0, 3).toUpperCase();
}
