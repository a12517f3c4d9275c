// A phone has all its screens from the start. The web twin deals with their arriving one by one.

export function openingAddress(): string | undefined {
  return undefined;
}

export function prefetchRoutes(_isWanted: (routeFile: string) => boolean): void {}
