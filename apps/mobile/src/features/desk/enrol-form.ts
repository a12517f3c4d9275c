import { contract } from '@lectern/core/contract';
import type { CourseSummary } from '@lectern/core/contract/courses';
import { parsePrice } from '@lectern/core/rules/money';
import * as z from 'zod';

export const TERMS = ['paid', 'agreed', 'free'] as const;
export const METHODS = ['cash', 'transfer'] as const;

const fields = z.object({
  courseId: z.string(),
  terms: z.enum(TERMS),
  price: z.string(),
  method: z.enum(METHODS),
  excuseEarlier: z.boolean(),
});
type Fields = z.infer<typeof fields>;
type Request = Pick<Fields, 'method' | 'excuseEarlier'> & { id: string; priceMinor: number };

/** What each person pays, or nothing where the typed price cannot be read. */
export function priceOf(
  course: CourseSummary,
  { terms, price = '' }: Partial<Fields>,
): number | undefined {
  if (terms === 'free' || course.priceMinor === 0) return 0;
  if (terms === 'paid') return course.priceMinor;
  const agreed = parsePrice(price, course.currency);
  return contract.desk.enrol.input.shape.priceMinor.safeParse(agreed).data;
}

export function enrolForm(courses: CourseSummary[]): z.ZodType<Request, Fields> {
  return fields.transform((values, context) => {
    const course = courses.find(({ id }) => id === values.courseId);
    const priceMinor = course && priceOf(course, values);
    const { courseId: id, method, excuseEarlier } = values;
    if (priceMinor !== undefined) return { id, priceMinor, method, excuseEarlier };
    const mistake = course
      ? { path: ['price'], message: 'Enter an amount, with no thousands separator.' }
      : { path: ['courseId'], message: 'Choose a course.' };
    context.addIssue({ code: 'custom', ...mistake });
    return z.NEVER;
  });
}
