import { randomBytes, randomUUID } from 'node:crypto';
import { isIssuedWithAll, kindToIssue, wordingFor } from '@lectern/core/rules/certificates';
import { toWallClock } from '@lectern/core/rules/time';
import { and, eq, inArray, max } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockCourse, managedBy } from '../../platform/course-access.ts';
import { inBatches } from '../../platform/database/batches.ts';
import { only } from '../../platform/database/queries.ts';
import { lockInstitution } from '../../platform/institution-lock.ts';
import { found, Problem } from '../../platform/problem.ts';
import { setStatus } from '../enrollments/seats.ts';
import { enrollments } from '../enrollments/tables.ts';
import { readInstitution } from '../institutions/settings.ts';
import { members } from '../members/tables.ts';
import { enrolledIn } from '../notices/audience.ts';
import { notify } from '../notices/notify.ts';
import type { Learner } from '../reports/figures.ts';
import { listCandidates, type SeatedCandidate } from './eligibility.ts';
import { readCertificate } from './read.ts';
import { certificates, isValid } from './tables.ts';
import { readTemplate } from './templates/edit.ts';

const CHECK_KEY_BYTES = 16;

type NewCertificate = typeof certificates.$inferInsert;

interface Selection {
  learners: Learner[];
  /** Set when staff have chosen this one person. */
  memberId?: string;
}

async function chooseRecipients(
  context: Context,
  courseId: string,
  { learners, memberId }: Selection,
): Promise<SeatedCandidate[]> {
  const people = await listCandidates(context, courseId, learners);
  if (!memberId) return people.filter(isIssuedWithAll);
  const { eligibleFor, certificate } = found(people);
  if (!eligibleFor && certificate?.status !== 'valid') throw new Problem('not_eligible');
  return people;
}

async function lastNumber({ db }: Context, institutionId: string): Promise<number> {
  const rows = await db
    .select({ number: max(certificates.number) })
    .from(certificates)
    .where(eq(certificates.institutionId, institutionId));
  return only(rows).number ?? 0;
}

async function store(context: Context, caller: Caller, rows: NewCertificate[]): Promise<void> {
  const { db } = context;
  const seatsOf = (some: NewCertificate[]) => some.map(({ enrollmentId }) => enrollmentId);
  await db
    .update(certificates)
    .set({ status: 'replaced' })
    .where(and(inArray(certificates.enrollmentId, seatsOf(rows)), isValid));
  await db.insert(certificates).values(rows);
  const completed = seatsOf(rows.filter(({ kind }) => kind === 'completion'));
  await setStatus(context, inArray(enrollments.id, completed), 'completed', caller.memberId);
}

/** One notice for all of them. Where they are several, the app leads each on to their own. */
async function tellHolders(context: Context, rows: NewCertificate[]): Promise<void> {
  const { id, institutionId, courseId, courseTitle } = only(rows);
  const memberIds = rows.map(({ memberId }) => memberId);
  await notify(context, {
    institutionId,
    recipients: enrolledIn(courseId, memberIds),
    kind: 'certificateIssued',
    title: `Your certificate: ${courseTitle}`,
    body: `Your certificate for ${courseTitle} is ready to see and share.`,
    link: rows.length === 1 ? `/certificates/${id}` : `/courses/${courseId}/certificate`,
  });
}

/** To one person, or to all. Whoever already holds what they have earned gets nothing new. */
export async function ensureIssued(
  context: Context,
  caller: Caller,
  courseId: string,
  selection: Selection,
): Promise<void> {
  const { institutionId } = caller;
  // Serials count up across courses, and no name may be copied while its account is being deleted.
  await lockInstitution(context, institutionId);
  const course = await lockCourse(context, courseId, managedBy(caller));
  const recipients = await chooseRecipients(context, courseId, selection);

  const institution = await readInstitution(context, institutionId);
  const templateId = course.certificateTemplateId;
  const template = templateId ? await readTemplate(context, caller, templateId) : undefined;
  const issuedAt = context.clock.now();
  const shared = {
    institutionId,
    courseId,
    templateId,
    courseTitle: course.title,
    institutionName: institution.name,
    backgroundAssetId: template?.backgroundAssetId,
    issuedAt,
    issuedOn: toWallClock(issuedAt, institution.timeZone).day,
    issuedBy: caller.memberId,
  };

  let number = await lastNumber(context, institutionId);
  const rows = recipients.flatMap((person): NewCertificate[] => {
    const kind = kindToIssue(person);
    if (!kind) return [];
    const own = {
      id: randomUUID(),
      kind,
      number: ++number,
      checkKey: randomBytes(CHECK_KEY_BYTES).toString('base64url'),
      enrollmentId: person.enrollmentId,
      memberId: person.memberId,
      name: person.name,
    };
    return [{ ...own, ...shared, ...wordingFor(kind, template) }];
  });
  for (const batch of inBatches(rows)) {
    await store(context, caller, batch);
    await tellHolders(context, batch);
  }
}

export async function ensureRevoked(context: Context, caller: Caller, id: string): Promise<void> {
  await lockCourse(context, (await readCertificate(context, caller, id)).courseId);
  const { status, enrollmentId } = await readCertificate(context, caller, id);
  if (status === 'replaced') throw new Problem('certificate_replaced');
  if (status === 'revoked') return;

  await context.db
    .update(certificates)
    .set({ status: 'revoked', revokedAt: context.clock.now(), revokedBy: caller.memberId })
    .where(eq(certificates.id, id));
  const completed = and(eq(enrollments.id, enrollmentId), eq(enrollments.status, 'completed'));
  await setStatus(context, completed, 'active', caller.memberId);
}

/** The serial and its check page stay. */
export async function removeHolderName({ db }: Context, userId: string): Promise<void> {
  const own = db.select({ id: members.id }).from(members).where(eq(members.userId, userId));
  await db.update(certificates).set({ name: null }).where(inArray(certificates.memberId, own));
}
