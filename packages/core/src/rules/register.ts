import { addMinutes } from 'date-fns/addMinutes';
import { outcomeOf, type RegisterMark } from './completion.ts';

const CHECK_IN_MINUTES_BEFORE = 15;
const CHECK_IN_MINUTES_AFTER = 120;

interface Meeting {
  type: string;
  status: string;
}

export function takesRegister({ type, status }: Meeting): boolean {
  return type !== 'archive' && status !== 'cancelled';
}

/** When staff are offered the register. They can open and correct it at any time. */
export function isCheckInTime(
  session: Meeting & { at: Date | string; durationMin: number },
  now: Date,
): boolean {
  const { at, durationMin } = session;
  return (
    takesRegister(session) &&
    now >= addMinutes(at, -CHECK_IN_MINUTES_BEFORE) &&
    now < addMinutes(at, durationMin + CHECK_IN_MINUTES_AFTER)
  );
}

/** Whom "All present" marks: those who would count as absent. Late and excused say more, and stay. */
export function countsAsAbsent(mark: RegisterMark | null): boolean {
  return outcomeOf({ hasBegun: true, hasRegister: true, mark: mark ?? undefined }) === 'missed';
}
