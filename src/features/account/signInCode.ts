export const CODE_LENGTH = 6;

const CODE_PATTERN = /(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/;

/** Finds a code in pasted text, which may hold a whole sentence of the e-mail. */
export function extractCode(text: string): string | null {
  return CODE_PATTERN.exec(text)?.slice(1).join('') ?? null;
}
