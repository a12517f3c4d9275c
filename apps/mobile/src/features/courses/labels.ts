import { courseModes, type CourseMode, type CourseSummary } from '@lectern/core/contract/courses';
import { serverNow } from '@/platform/clock';
import type { Formats } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import type { IconName } from '@/ui/icon';
import type { Option } from '@/ui/option';

export const modeIcons: Record<CourseMode, IconName> = {
  online: 'videocam-outline',
  inPerson: 'location-outline',
  blended: 'layers-outline',
};

export function modeLabel(mode: CourseMode): string {
  return i18n.t(`courses.modes.${mode}`);
}

export function modeOptions(): Option<CourseMode>[] {
  return courseModes.map((value) => ({ value, label: modeLabel(value) }));
}

/** Someone who holds a seat keeps the price at which they took it. */
export function priceLabel(course: CourseSummary, format: Formats): string {
  const { priceMinor, currency } = course.enrollment ?? course;
  return priceMinor === 0 ? i18n.t('courses.free') : format.money(priceMinor, currency);
}

export function startLabel({ startsAt }: CourseSummary, format: Formats): string {
  if (!startsAt) return i18n.t('courses.noDate');
  const hasStarted = new Date(startsAt) <= serverNow();
  return i18n.t(hasStarted ? 'courses.started' : 'courses.starts', { date: format.date(startsAt) });
}

/** Staff read how many seats are taken. Others read how many are left, until they have one. */
export function seatsLabel(course: CourseSummary): string | null {
  const { seatsTaken, seatsLeft, capacity, enrollment } = course;
  if (seatsTaken !== null) {
    if (capacity === null) return i18n.t('courses.seatsTaken', { count: seatsTaken });
    return i18n.t('courses.seatsTakenOf', { taken: seatsTaken, capacity });
  }
  if (seatsLeft === null || enrollment) return null;
  if (seatsLeft === 0) return i18n.t('courses.noSeatsLeft');
  return i18n.t('courses.seatsLeft', { count: seatsLeft });
}
