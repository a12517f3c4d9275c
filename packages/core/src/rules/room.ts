import { addMinutes } from 'date-fns/addMinutes';

const OPENS_MINUTES_BEFORE = 10;
/** Lessons overrun, and someone who drops out then must get back in. */
export const CLOSES_MINUTES_AFTER = 15;

interface Meeting {
  type: string;
  status: string;
  startsAt: Date | string | null;
  durationMin: number;
}

export function roomClosesAt(startsAt: Date | string, durationMin: number): Date {
  return addMinutes(startsAt, durationMin + CLOSES_MINUTES_AFTER);
}

export function roomState(session: Meeting, now: Date): 'early' | 'open' | 'closed' {
  const { type, status, startsAt, durationMin } = session;
  if (type !== 'live' || !startsAt || status === 'cancelled' || status === 'ended') return 'closed';
  if (now < addMinutes(startsAt, -OPENS_MINUTES_BEFORE)) return 'early';
  return now < roomClosesAt(startsAt, durationMin) ? 'open' : 'closed';
}
