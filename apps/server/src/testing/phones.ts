import type { Destination } from '@lectern/core/contract/accounts';
import { personAt, visitorAt, type Person } from '../scenario/people.ts';

/** Every one-time code of a test server. */
export const CODE = '000000';

let phonesGiven = 0;

export function uniquePhone(): string {
  return `+44770090${String(++phonesGiven).padStart(4, '0')}`;
}

export async function signUpByPhone(
  url: string,
  destination: Destination,
  phone: string = uniquePhone(),
): Promise<Person> {
  const { accounts } = visitorAt(url).api;
  await accounts.requestCode({ phone });
  const signedIn = await accounts.verifyCode({
    phone,
    code: CODE,
    name: 'Ada Obi',
    ...destination,
  });
  return personAt(url, signedIn);
}
