import { createClient } from '@lectern/core/client';
import { callerHeaders, currentCaller } from './caller';
import { http } from './http';
import { serverUrl, usesCookie } from './server';

export { ApiError, DeviceError, errorText, hasCode } from './errors';

/** One function per route of the contract, as in `api.courses.publish({ id })`. */
export const api = createClient(http);

/** A `source` for expo-image or expo-video, from an address such as `institution.logoUrl`. */
export function assetSource(path: string): { uri: string; headers?: Record<string, string> } {
  const uri = serverUrl + path;
  return usesCookie ? { uri } : { uri, headers: callerHeaders(currentCaller()) };
}
