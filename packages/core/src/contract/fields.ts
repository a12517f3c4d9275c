import isURL from 'validator/lib/isURL.js';
import * as z from 'zod';
import { isCurrency } from '../rules/money.ts';
import { isTimeZone } from '../rules/time.ts';

const REQUIRED = 'Fill this in.';

export const id = z.uuid('This is not a valid id.');

/** Trimmed text. PostgreSQL cannot store NUL, so it is refused here for every field. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string(REQUIRED)
    .trim()
    .min(min, min > 1 ? `Use at least ${min} characters.` : REQUIRED)
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !value.includes('\0'), 'Remove the unreadable characters.');
}

/** Text that may be left out. An emptied form field means "none". */
export function optionalText(max: number): z.ZodType<string | null, string | null> {
  return text(0, max)
    .nullable()
    .transform((value) => value || null);
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const email = text(1, 254)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an e-mail address such as name@example.com.')
  .regex(/^[^,;<>()]*$/, 'Enter one e-mail address only.');

/** As typed. The server reads it, and stores it as E.164. */
export const phone = text(1, 40);

export const httpsUrl = text(1, 2000).refine(
  (value) => isURL(value, { protocols: ['https'], require_protocol: true, disallow_auth: true }),
  'Enter a link that starts with https://.',
);

export const currency = text(1, 3)
  .toUpperCase()
  .refine(isCurrency, 'Enter a currency code such as EUR.');

export const timeZone = text(1, 64).refine(isTimeZone, 'Enter a time zone such as Europe/Berlin.');

const IN_THIS_CENTURY = /^20\d\d-/;

export const dayInput = z.iso
  .date('Choose a date.')
  .regex(IN_THIS_CENTURY, 'Choose a year from 2000 to 2099.');

export const instantInput = z.iso
  .datetime({ offset: true, error: 'Choose a date and a time.' })
  .regex(IN_THIS_CENTURY, 'Choose a year from 2000 to 2099.');

/** A handler gives a Date, or an instant that SQL put into JSON; clients get ISO 8601 in UTC. */
export const instant = z
  .union([z.date(), z.string()])
  .transform((value) => new Date(value).toISOString())
  .meta({ type: 'string', format: 'date-time' });

/** A boolean in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const paging = z.object({
  cursor: text(1, 1000).optional(),
  limit: z.coerce.number<number>().pipe(wholeNumber(1, 1000)).default(100),
});
export type Paging = z.output<typeof paging>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** On an edit: the values from which it started, by field, so that a colleague's is not overwritten. */
export const editBase = { base: z.record(z.string(), z.unknown()).optional() };
