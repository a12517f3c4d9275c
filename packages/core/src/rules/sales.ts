import { hasPassed } from './deadlines.ts';

/** The enrollment statuses that open a course's content. */
export const enrolledStatuses = ['active', 'completed'] as const;

export function isEnrolled(enrollment: { status: string } | null | undefined): boolean {
  return enrolledStatuses.some((status) => status === enrollment?.status);
}

interface CourseOnOffer {
  status: string;
  priceMinor: number;
  seatsLeft: number | null;
  salesCloseAt: Date | string | null;
  /** The person's own seat, taken or held. */
  enrollment: { status: string } | null;
}

export type Offer = 'enrolled' | 'continuePayment' | 'closed' | 'full' | 'enrol' | 'buy';

export function salesHaveClosed(
  { salesCloseAt }: Pick<CourseOnOffer, 'salesCloseAt'>,
  now: Date,
): boolean {
  return salesCloseAt ? hasPassed(new Date(salesCloseAt), now) : false;
}

/** What a course offers one person. The screen shows it, and the server enforces it. */
export function offerOf(course: CourseOnOffer, now: Date): Offer {
  if (isEnrolled(course.enrollment)) return 'enrolled';
  if (course.status !== 'published') return 'closed';
  if (course.enrollment) return 'continuePayment';
  if (salesHaveClosed(course, now)) return 'closed';
  if (course.seatsLeft === 0) return 'full';
  return course.priceMinor === 0 ? 'enrol' : 'buy';
}
