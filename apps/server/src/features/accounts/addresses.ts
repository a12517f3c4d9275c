import type { Contact } from '@lectern/core/contract/accounts';
import { email } from '@lectern/core/contract/fields';
import parsePhoneNumber from 'libphonenumber-js';
import { invalidField } from '../../platform/problem.ts';

/** Gives E.164. People dial 00 where they should write a plus, so that is read too. */
export function readPhone(typed: string, field = 'phone'): string {
  const phone = parsePhoneNumber(typed.replace(/^00/, '+'), { extract: false });
  if (phone?.isPossible()) return phone.number;
  throw invalidField(field, 'Enter the number with its country code, such as +44 7700 900123.');
}

export function readContact({ channel, address }: Contact): Contact {
  if (channel === 'sms') return { channel, address: readPhone(address, 'address') };
  const parsed = email.safeParse(address);
  if (parsed.success) return { channel, address: parsed.data };
  throw invalidField('address', parsed.error.issues[0]?.message ?? '');
}
