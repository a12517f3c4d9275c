import { addMinutes } from 'date-fns/addMinutes';
import type { AssessmentSummary } from '../contract/assessments.ts';
import type { CourseProgress } from '../contract/progress.ts';
import type { Session } from '../contract/sessions.ts';
import { outlineOf, type Entry } from './outline.ts';

type Syllabus = Parameters<typeof outlineOf>[0];

/** Released items done over released items, from each one's `done`. Null does not count. */
export function progressOf(marks: readonly (boolean | null)[]): CourseProgress {
  const total = marks.filter((mark) => mark !== null).length;
  const done = marks.filter(Boolean).length;
  return { done, total, progressPct: total === 0 ? null : (done * 100) / total };
}

/** The entries, each session followed by the materials that are attached to it. */
export function withAttached(entries: readonly Entry[]): Entry[] {
  return entries.flatMap((entry) => {
    const attached = entry.kind === 'session' ? entry.attached : [];
    return [entry, ...attached.map((item): Entry => ({ kind: 'material', item }))];
  });
}

export function feedbackOf({ assessments }: Syllabus): Entry[] {
  return assessments
    .filter((item) => item.isFeedback)
    .map((item): Entry => ({ kind: 'assessment', item }));
}

/** Every item in the order in which people read them, the feedback survey last. */
export function readingOrder(syllabus: Syllabus): Entry[] {
  const entries = outlineOf(syllabus).flatMap((group) => group.entries);
  return [...withAttached(entries), ...feedbackOf(syllabus)];
}

function isCancelled({ kind, item }: Entry): boolean {
  return kind === 'session' && item.status === 'cancelled';
}

/** What Previous and Next lead to. They pass over what is locked or cancelled. */
export function neighboursOf(
  entries: readonly Entry[],
  id: string,
): { previous: Entry | undefined; next: Entry | undefined } {
  const stops = entries.filter(
    (entry) => entry.item.id === id || !(entry.item.locked || isCancelled(entry)),
  );
  const index = stops.findIndex(({ item }) => item.id === id);
  if (index < 0) return { previous: undefined, next: undefined };
  return { previous: stops[index - 1], next: stops[index + 1] };
}

function waitsForWork({ standing, status }: AssessmentSummary): boolean {
  if (standing === 'missing') return status === 'open';
  return standing === 'todo' || standing === 'draft' || standing === 'returned';
}

function canBeDoneNow({ kind, item }: Entry): boolean {
  if (item.locked || item.done) return false;
  // A survey never counts as done, so only its standing tells.
  if (kind === 'assessment') return waitsForWork(item);
  if (item.done === null) return false;
  return kind === 'material' || Boolean(item.recordingAssetId ?? item.videoUrl);
}

function isStillToCome({ startsAt, durationMin, done }: Session, now: Date): boolean {
  return done === false && startsAt !== null && now < addMinutes(startsAt, durationMin);
}

/**
 * Where Continue leads: the first thing that can be done now, or else the soonest session.
 * A missed lesson without a recording, and work that has closed, hold nobody up.
 */
export function nextUp(entries: readonly Entry[], now: Date): Entry | undefined {
  const toCome = entries
    .filter((entry) => entry.kind === 'session')
    .filter(({ item }) => isStillToCome(item, now))
    .sort((one, other) => String(one.item.startsAt).localeCompare(String(other.item.startsAt)));
  return entries.find(canBeDoneNow) ?? toCome[0];
}
