import { mergeParts } from './watching.ts';
import { sum } from './scoring.ts';

// One person's time in one live room. Every moment is in whole seconds since 1970.

const VISITS_KEPT = 20;

/** One opening of the room on one device, which counts its own seconds in the foreground. */
interface Visit {
  id: string;
  reportedAt: number;
  /** How many of its seconds have been placed in time, and where the last of them ends. */
  placed: number;
  placedTo: number;
}

interface Totals {
  /** Of the stays that have ended. */
  presentSeconds: number;
  /** When the stay under way began. */
  since: number | null;
  /** When the room closes, which ends the stay of someone who never leaves. */
  until: number;
  focusedSeconds: number;
}

export interface Presence extends Totals {
  focusedParts: [from: number, to: number][];
  visits: Visit[];
}

export interface Focus {
  focused: number;
  present: number;
}

export const NEVER_PRESENT: Presence = {
  presentSeconds: 0,
  since: null,
  until: 0,
  focusedSeconds: 0,
  focusedParts: [],
  visits: [],
};

export function focusAt(totals: Totals, now: number): Focus {
  const { presentSeconds, since, until, focusedSeconds } = totals;
  const underWay = since === null ? 0 : Math.max(0, Math.min(now, until) - since);
  const present = presentSeconds + underWay;
  return { present, focused: Math.min(focusedSeconds, present) };
}

export function afterLeaving(presence: Presence, now: number): Presence {
  return { ...presence, presentSeconds: focusAt(presence, now).present, since: null };
}

/** A reconnect, a restart or a second device carries on the stay that is under way. */
export function afterEntering(
  presence: Presence,
  visitId: string,
  now: number,
  until: number,
): Presence {
  const isKnown = presence.visits.some(({ id }) => id === visitId);
  const fresh = isKnown ? [] : [{ id: visitId, reportedAt: now, placed: 0, placedTo: now }];
  const visits = [...presence.visits, ...fresh].slice(-VISITS_KEPT);
  return { ...afterLeaving(presence, now), since: now, until, visits };
}

/**
 * Takes a visit's running total. Its new seconds are placed in time, straight after its previous
 * report, so that a second which two devices both report counts once.
 */
export function afterReport(
  presence: Presence,
  visitId: string,
  total: number,
  now: number,
): Presence {
  const visit = presence.visits.find(({ id }) => id === visitId);
  if (!visit || total < visit.placed) return presence;

  const seconds = Math.max(0, Math.min(total - visit.placed, now - visit.placedTo));
  const from = Math.max(visit.placedTo, Math.min(visit.reportedAt, now - seconds));
  const to = from + seconds;
  const focusedParts = mergeParts([...presence.focusedParts, [from, to]], Infinity);
  const reported = { id: visitId, reportedAt: now, placed: visit.placed + seconds, placedTo: to };
  return {
    ...presence,
    focusedParts,
    focusedSeconds: sum(focusedParts.map(([start, end]) => end - start)),
    visits: presence.visits.map((each) => (each === visit ? reported : each)),
  };
}
