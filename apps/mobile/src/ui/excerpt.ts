const LONGEST = 140;

/** The start of a text that may run to pages, for a row in a list. */
export function excerpt(text: string): string {
  return text.length > LONGEST ? `${text.slice(0, LONGEST)}…` : text;
}
