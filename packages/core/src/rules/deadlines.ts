import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

/** How long after an exam's deadline an answer given in time may take to arrive. */
const ARRIVAL_SECONDS = 60;

export interface Dates {
  opensAt: Date | null;
  dueAt: Date | null;
  closesAt: Date | null;
}

/** A deadline of 23:59 includes that whole minute. One that names its second is exact. */
export function lastMomentOf(deadline: Date): Date {
  const onTheMinute = deadline.getTime() % 60_000 === 0;
  return onTheMinute ? new Date(deadline.getTime() + 59_999) : deadline;
}

/** The latest deadline that has passed by now. */
export function justPassed(now: Date): Date {
  const moment = new Date(now.getTime() - 1);
  return hasPassed(moment, now) ? moment : new Date(moment.getTime() - 1);
}

export function hasPassed(deadline: Date | null, now: Date): boolean {
  return deadline !== null && now > lastMomentOf(deadline);
}

/** One person's dates. Extensions only ever move a deadline later. */
export function extendDates(dates: Dates, ...extensions: (Date | null | undefined)[]): Dates {
  const granted = extensions.filter((extension) => extension instanceof Date);
  const extend = (deadline: Date | null) =>
    deadline && granted.length > 0 ? max([deadline, ...granted]) : deadline;
  return { opensAt: dates.opensAt, dueAt: extend(dates.dueAt), closesAt: extend(dates.closesAt) };
}

export function secondsLate(dueAt: Date | null, submittedAt: Date | null): number {
  if (!dueAt || !submittedAt) return 0;
  return Math.max(0, Math.ceil((submittedAt.getTime() - lastMomentOf(dueAt).getTime()) / 1000));
}

/** Exams and timed work end by themselves. An untimed draft of anything else just stays a draft. */
export function attemptDeadline(
  terms: { kind: string; timeLimitMin: number | null; closesAt: Date | null },
  startedAt: Date,
): Date | null {
  const { kind, timeLimitMin, closesAt } = terms;
  if (kind !== 'exam' && !timeLimitMin) return null;
  const ends = [
    ...(timeLimitMin ? [addMinutes(startedAt, timeLimitMin)] : []),
    ...(closesAt ? [lastMomentOf(closesAt)] : []),
  ];
  return ends.length > 0 ? min(ends) : null;
}

export function isBeyondArrival(deadlineAt: Date | null, now: Date): boolean {
  return deadlineAt !== null && now > addSeconds(deadlineAt, ARRIVAL_SECONDS);
}

export function judgeAnswer(
  deadlineAt: Date | null,
  answeredAt: Date | undefined,
  arrivedAt: Date,
): 'counts' | 'keptUnscored' | 'tooLate' {
  if (!deadlineAt || arrivedAt <= deadlineAt) return 'counts';
  if (!answeredAt || answeredAt > deadlineAt) return 'tooLate';
  return isBeyondArrival(deadlineAt, arrivedAt) ? 'keptUnscored' : 'counts';
}
