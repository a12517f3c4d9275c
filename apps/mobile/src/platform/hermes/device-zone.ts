/** Read from Hermes's own `Intl`, before the polyfill, which knows no zone, takes its place. */
export const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
