import type { Course } from '@lectern/core/contract/courses';
import { outlineOf } from '@lectern/core/rules/outline';
import { setExam, setHomework } from '../scenario/homework.ts';
import { foundSchool } from '../scenario/school.ts';

/** The syllabus as lines of text: "Week 1: Rows [Slides], Essay". */
export function outlineText(course: Course) {
  return outlineOf(course)
    .filter(({ section, entries }) => section ?? entries.length > 0)
    .map(({ section, entries }) => {
      const titles = entries.map((entry) =>
        entry.kind === 'session' && entry.attached.length > 0
          ? `${entry.item.title} [${entry.attached.map(({ title }) => title).join(', ')}]`
          : entry.item.title,
      );
      return `${section?.title ?? '-'}: ${titles.join(', ')}`;
    });
}

/** A published course in Berlin, taught on Tuesdays 9 and 16 March 2027, with every kind of item. */
export async function buildCourse(url: string) {
  const school = await foundSchool(url);
  const trainer = await school.invite('trainer');
  const { api } = trainer;
  const { id } = await api.courses.create({ title: 'Data Analysis' });
  const section = async (title: string) => (await api.syllabus.createSection({ id, title })).id;
  const session = async (sectionId: string, title: string, startsAt: string) =>
    (await api.sessions.create({ id, sectionId, type: 'live', title, startsAt })).id;

  const week1 = await section('Week 1');
  const week2 = await section('Week 2');
  const rows = await session(week1, 'Rows', '2027-03-09T18:00:00Z');
  const slides = await api.materials.create({ id, sessionId: rows, title: 'Slides', body: 'Hi' });
  const essay = await setHomework(trainer, id, {
    sectionId: week1,
    title: 'Essay',
    dueAt: '2027-03-14T22:59:00Z',
  });
  const joins = await session(week2, 'Joins', '2027-03-16T18:00:00Z');
  const exam = await setExam(trainer, id, { sectionId: week2, title: 'Exam' });
  await api.courses.publish({ id });

  return {
    ...{ school, trainer, api, id, week1, week2, rows, joins },
    ...{ slides: slides.id, essay: essay.id, exam: exam.id },
    outline: async (courseId = id) => outlineText(await api.courses.get({ id: courseId })),
  };
}
