import type { StaffCourse } from '@lectern/core/contract/courses';
import { eq } from 'drizzle-orm';
import { institutions } from '../../features/institutions/tables.ts';
import type { Person } from '../../scenario/people.ts';
import { enrol, foundSchool, publishCourse, type School } from '../../scenario/school.ts';
import type { TestServer } from '../test-server.ts';

/** People of the same institution who are tried against a row that is not theirs. */
export const neighbours = ['classmate', 'outsider', 'otherTrainer'] as const;
export type Neighbour = (typeof neighbours)[number];

interface Foreigners {
  foreignAdmin: Person;
  foreignParticipant: Person;
}

/** Shared by every case. A case that uses a row up, or spoils it, makes its own. */
export interface World extends School, Foreigners {
  server: TestServer;
  /** Named on `course`. */
  trainer: Person;
  /** Named on no course. */
  otherTrainer: Person;
  /** Enrolled in `course`, like `classmate`. */
  participant: Person;
  classmate: Person;
  /** A participant who is enrolled in nothing. */
  outsider: Person;
  /** Free and published, with one live session. */
  course: StaffCourse;
  /** Another course like `course`, with the same people. */
  newCourse(): Promise<StaffCourse>;
}

export async function foundForeignSchool(url: string): Promise<Foreigners> {
  const { admin, invite } = await foundSchool(url, { name: 'Harbour College' });
  return { foreignAdmin: admin, foreignParticipant: await invite('participant') };
}

/** Behind the API, which would switch off the test cards that other cases pay with. */
export async function allowTransfers({ server, admin }: World): Promise<void> {
  await server.context.db
    .update(institutions)
    .set({ paymentInstructions: 'IBAN DE02' })
    .where(eq(institutions.id, admin.member.institutionId));
}

/** The benchmark brings its own, from a large class. */
interface GivenPeople {
  school?: School;
  participant?: Person;
  classmate?: Person;
}

export async function buildWorld(server: TestServer, given: GivenPeople = {}): Promise<World> {
  const school = given.school ?? (await foundSchool(server.url));
  const trainer = await school.invite('trainer');
  const participant = given.participant ?? (await school.invite('participant'));
  const classmate = given.classmate ?? (await school.invite('participant'));

  async function newCourse(): Promise<StaffCourse> {
    const course = await publishCourse(trainer);
    await enrol(participant, course.id);
    await enrol(classmate, course.id);
    return course;
  }

  return {
    ...school,
    ...(await foundForeignSchool(server.url)),
    server,
    trainer,
    otherTrainer: await school.invite('trainer'),
    participant,
    classmate,
    outsider: await school.invite('participant'),
    course: await newCourse(),
    newCourse,
  };
}
