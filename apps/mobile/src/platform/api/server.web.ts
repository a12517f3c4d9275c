const devPort = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;

/** The server serves the web app. Only in development do the two have ports of their own. */
export const serverUrl =
  __DEV__ && devPort ? `${location.protocol}//${location.hostname}:${devPort}` : location.origin;

/** The token stays in an HttpOnly cookie, out of reach of the page's scripts. */
export const usesCookie: boolean = true;
