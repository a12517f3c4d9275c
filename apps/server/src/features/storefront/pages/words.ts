import type { CourseMode } from '@lectern/core/contract/courses';
import { formatMoney } from '@lectern/core/rules/money';
import { zoneName } from '@lectern/core/rules/time';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { ListedCourse } from '../read.ts';
import type { IconName } from './icons.ts';
import type { Site } from './layout.ts';

type Instant = Date | string;

/** What a catalogue card and a course page both know. */
export type Offered = Pick<
  ListedCourse,
  'id' | 'title' | 'mode' | 'priceMinor' | 'currency' | 'seatsLeft' | 'startsAt' | 'availability'
>;

export const modes: Record<CourseMode, { label: string; icon: IconName }> = {
  online: { label: 'Online', icon: 'camera' },
  inPerson: { label: 'In person', icon: 'pin' },
  blended: { label: 'Online and in person', icon: 'layers' },
};

export const unavailable = { full: 'Full', closed: 'Sales closed' };

export function count(number: number, noun: string): string {
  return `${number} ${noun}${number === 1 ? '' : 's'}`;
}

/** A page cannot know its reader's zone, so it shows the institution's. */
function inZone({ seller }: Site, instant: Instant, pattern: string): string {
  return format(new TZDate(new Date(instant), seller.timeZone), pattern);
}

export function dayLabel(site: Site, instant: Instant): string {
  return inZone(site, instant, 'd MMM yyyy');
}

export function momentLabel(site: Site, instant: Instant): string {
  return inZone(site, instant, 'EEE d MMM, HH:mm');
}

export function zoneLabel({ seller }: Site): string {
  return zoneName(seller.timeZone);
}

export function startLabel(site: Site, { startsAt }: Offered): string {
  if (!startsAt) return 'Start any time';
  return `${new Date(startsAt) > site.now ? 'Starts' : 'Started'} ${dayLabel(site, startsAt)}`;
}

export function lengthLabel(minutes: number): string {
  return minutes < 120 ? `${minutes} min` : `${Math.round(minutes / 30) / 2} hours`;
}

export function priceLabel({ priceMinor, currency }: Offered): string {
  return priceMinor === 0 ? 'Free' : formatMoney(priceMinor, currency, 'en');
}

export function seatsLabel({ availability, seatsLeft }: Offered): string | null {
  if (availability !== 'open') return unavailable[availability];
  return seatsLeft === null ? null : `${count(seatsLeft, 'seat')} left`;
}
