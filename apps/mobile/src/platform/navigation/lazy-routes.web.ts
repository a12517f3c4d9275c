import { routeCode } from '../browser/route-code';

/** The address that the page was opened at. A guard hides the layouts that would report it. */
export function openingAddress(): string | undefined {
  const [visit] = performance.getEntriesByType('navigation');
  const url = visit && new URL(visit.name);
  return url && url.pathname + url.search;
}

/** Fetches screens ahead of their use, so that they also open once the network has gone. */
export function prefetchRoutes(isWanted: (routeFile: string) => boolean): void {
  const wanted = [...routeCode].filter(([file]) => isWanted(file));
  void Promise.allSettled(wanted.map(([, code]) => code.fetch()));
}
