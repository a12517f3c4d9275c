import parsePhoneNumber, { isSupportedCountry } from 'libphonenumber-js';

/** As it would be stored, or as it was typed and with what is wrong with it. */
export interface Reading {
  value: string | null;
  problem?: string;
}

/** A number that staff have listed. Without a country code, it is local to the institution. */
export function readListedPhone(typed: string, country: string | null): Reading {
  if (!typed) return { value: null };
  const refuse = (why: string): Reading => ({ value: typed, problem: `“${typed}” ${why}` });
  if (/^[\d.,]+e\+?\d+$/i.test(typed)) {
    return refuse(
      'is a phone number that a spreadsheet shortened. Format the column as text, and enter it again.',
    );
  }
  const dialled = typed.replace(/^'/, '').replace(/^00/, '+').replace(/^\(\+/, '+(');
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumber(dialled, { defaultCountry, extract: false });
  if (phone?.isPossible()) return { value: phone.number };
  return !defaultCountry && /^[\d(]/.test(dialled)
    ? refuse('has no country code. Add one, or choose your country in Settings.')
    : refuse('is not a phone number.');
}
