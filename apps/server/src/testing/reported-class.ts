import type { RegisterMark } from '@lectern/core/rules/completion';
import type { SessionType } from '@lectern/core/contract/sessions';
import type { Person } from '../scenario/people.ts';
import { enrol, foundSchool, publishCourse, type School } from '../scenario/school.ts';

interface ReportedClass extends Pick<School, 'admin' | 'invite'> {
  trainer: Person;
  course: Awaited<ReturnType<typeof publishCourse>>;
  courseId: string;
  people: Person[];
  /** Adds a session, and marks the people in their order. */
  hold(startsAt: string, statuses: RegisterMark[], type?: SessionType): Promise<string>;
  reports: Person['api']['reports'];
}

/** A published course with one session to come, and participants named A, B, C… */
export async function classOf(
  server: { url: string },
  size: number,
  fields = {},
  institution = {},
): Promise<ReportedClass> {
  const { admin, invite } = await foundSchool(server.url, institution);
  const trainer = await invite('trainer', { name: 'Jonas' });
  const course = await publishCourse(trainer, fields);
  const people: Person[] = [];
  for (const name of [...'ABCDEFGHIJ'].slice(0, size)) {
    const person = await invite('participant', { name });
    await enrol(person, course.id);
    people.push(person);
  }
  const { id: courseId } = course;
  async function hold(startsAt: string, statuses: RegisterMark[], type: SessionType = 'inPerson') {
    const { id } = await trainer.api.sessions.create({ id: courseId, type, startsAt });
    const marks = people.flatMap(({ member }, index) => {
      const status = statuses[index];
      return status ? [{ memberId: member.id, status }] : [];
    });
    if (marks.length > 0) await trainer.api.attendance.mark({ id, marks });
    return id;
  }
  return { admin, invite, trainer, course, courseId, people, hold, reports: trainer.api.reports };
}

export const february = (day: number): string => `2027-02-${day}T18:00:00Z`;
