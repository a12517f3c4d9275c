import { courseFields, type Course } from '@lectern/core/contract/courses';
import { isAmbiguousPrice, parsePrice, priceText } from '@lectern/core/rules/money';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

function priceMistake(typed: string, priceMinor: number | null): string {
  if (priceMinor !== null) return 'This price is too high.';
  return isAmbiguousPrice(typed)
    ? 'This could mean two different amounts. Leave out the thousands separator, as in 1500.'
    : 'Enter a price in digits, with no more decimals than the currency has.';
}

/** Turns the price as typed into minor units. An empty one is free. */
const pricing = courseFields
  .pick({ currency: true })
  .extend({ price: z.string().trim() })
  .transform(({ price, currency }, context) => {
    const amount = price === '' ? 0 : parsePrice(price, currency);
    const { data: priceMinor } = courseFields.shape.priceMinor.safeParse(amount);
    if (priceMinor !== undefined) return { priceMinor, currency };
    context.addIssue({ code: 'custom', path: ['price'], message: priceMistake(price, amount) });
    return z.NEVER;
  });

export const courseForm = courseFields
  .omit({ priceMinor: true, currency: true, trainerIds: true })
  .and(pricing);

export type CourseValues = z.input<typeof courseForm>;
export type CourseControl = Control<CourseValues, unknown, z.output<typeof courseForm>>;

export function blankCourse(currency: string): CourseValues {
  return {
    title: '',
    description: '',
    mode: 'online',
    price: '',
    currency,
    capacity: null,
    completionRule: { minAttendancePct: 80, minScorePct: 0 },
  };
}

export function toFormValues(course: Course): CourseValues {
  const { title, description, mode, priceMinor, currency, capacity, completionRule } = course;
  const price = priceMinor === 0 ? '' : priceText(priceMinor, currency);
  return { title, description, mode, price, currency, capacity, completionRule };
}
