/** A phone build is told its server when it is built, and carries its token itself. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');

export const usesCookie: boolean = false;
