/** An id is the season and the number: `2026-27-23`. */
export function parseMatchdayId(id: string): { season: string; number: number } {
  const separatorIndex = id.lastIndexOf('-');
  return { season: id.slice(0, separatorIndex), number: Number(id.slice(separatorIndex + 1)) };
}

export function sortMatchdayIdsNewestFirst(ids: readonly string[]): string[] {
  return ids
    .map((id) => ({ id, ...parseMatchdayId(id) }))
    .sort((first, second) => {
      if (first.season === second.season) return second.number - first.number;
      return first.season < second.season ? 1 : -1;
    })
    .map(({ id }) => id);
}
