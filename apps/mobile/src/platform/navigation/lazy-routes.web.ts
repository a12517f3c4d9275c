import { ctx as routeFiles } from 'expo-router/_ctx';

/** The address that the page was opened at. While its layouts load, the router reports `/`. */
export function openingAddress(): string | undefined {
  const [visit] = performance.getEntriesByType('navigation');
  const url = visit && new URL(visit.name);
  return url && url.pathname + url.search;
}

/** Fetches screens ahead of their use, so that they also open once the network has gone. */
export function prefetchRoutes(isWanted: (routeFile: string) => boolean): void {
  const wanted = routeFiles.keys().filter(isWanted);
  void Promise.allSettled(wanted.map((file) => routeFiles<unknown>(file)));
}
