/** "Live · Tue 2 Mar · 90 min", leaving out whatever is missing. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
