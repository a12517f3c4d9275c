import type { StaffCourse } from '../contract/courses.ts';
import type { Session } from '../contract/sessions.ts';
import { salesHaveClosed } from './sales.ts';

/** What is worth a look but does not stop publishing, the gravest first. */
const warningCodes = [
  'salesClosed',
  'pastSessions',
  'noVideo',
  'noLocation',
  'nothingToAttend',
  'nothingToScore',
  'emptySections',
  'noTrainer',
  'noDescription',
  'noOutcomes',
  'noCover',
] as const;
export type WarningCode = (typeof warningCodes)[number];

export interface Warning {
  code: WarningCode;
  /** The sessions or sections at fault, or else the course. */
  ids: string[];
}

export function findWarnings(course: StaffCourse, now: Date): Warning[] {
  const { minAttendancePct, minScorePct, examIds } = course.completionRule;
  const held = course.sessions.filter(({ status }) => status !== 'cancelled');
  const attended = held.filter(({ type }) => type !== 'archive');
  const hasExam = course.assessments.some(
    ({ id, kind }) => kind === 'exam' && (examIds?.includes(id) ?? true),
  );
  const items = [...course.sessions, ...course.materials, ...course.assessments];
  const usedSections = new Set(items.map(({ sectionId }) => sectionId));

  const courseIf = (isAtFault: boolean) => (isAtFault ? [course] : []);
  const isPast = ({ startsAt }: Session) => startsAt !== null && new Date(startsAt) < now;
  const lacksVideo = ({ type, recordingAssetId, videoUrl }: Session) =>
    type === 'archive' && !recordingAssetId && !videoUrl;
  // A course that is under way has past sessions and closed sales as a matter of course.
  const isDraft = course.status === 'draft';
  const isUnderWay = !isDraft && attended.some(isPast);

  const atFault: Record<WarningCode, { id: string }[]> = {
    salesClosed: courseIf(!isUnderWay && salesHaveClosed(course, now)),
    pastSessions: isDraft ? attended.filter(isPast) : [],
    noVideo: held.filter(lacksVideo),
    noLocation: held.filter(
      ({ type, location, roomName }) => type === 'inPerson' && !location && !roomName,
    ),
    nothingToAttend: courseIf(minAttendancePct > 0 && attended.length === 0),
    nothingToScore: courseIf(minScorePct > 0 && !hasExam),
    emptySections: course.sections.filter(({ id }) => !usedSections.has(id)),
    noTrainer: courseIf(course.trainers.length === 0),
    noDescription: courseIf(course.description === ''),
    noOutcomes: courseIf(course.outcomes.length === 0),
    noCover: courseIf(course.coverAssetId === null),
  };
  return warningCodes
    .map((code) => ({ code, ids: atFault[code].map(({ id }) => id) }))
    .filter(({ ids }) => ids.length > 0);
}
