import { courseFields } from '@lectern/core/contract/courses';
import { isAmbiguousPrice, parsePrice } from '@lectern/core/rules/money';
import * as z from 'zod';

function priceMistake(typed: string, priceMinor: number | null): string {
  if (priceMinor !== null) return 'This price is too high.';
  return isAmbiguousPrice(typed)
    ? 'This could mean two different amounts. Leave out the thousands separator, as in 1500.'
    : 'Enter a price in digits, with no more decimals than the currency has.';
}

/** Turns the price as typed into minor units. An empty one is free. */
export const pricing = courseFields
  .pick({ currency: true })
  .extend({ price: z.string().trim() })
  .transform(({ price, currency }, context) => {
    const amount = price === '' ? 0 : parsePrice(price, currency);
    const { data: priceMinor } = courseFields.shape.priceMinor.safeParse(amount);
    if (priceMinor !== undefined) return { priceMinor, currency };
    context.addIssue({ code: 'custom', path: ['price'], message: priceMistake(price, amount) });
    return z.NEVER;
  });

export const newCourseForm = courseFields.pick({ title: true, mode: true }).and(pricing);

/** What the New course screen and the editor both ask for. */
export type CourseBasics = z.input<typeof newCourseForm>;
