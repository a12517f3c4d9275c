import { unsubscribeSignature } from '../../apps/server/src/features/messages/mail.ts';
import { draft, essay, setExam, singleChoice } from '../../apps/server/src/scenario/homework.ts';
import type { Person } from '../../apps/server/src/scenario/people.ts';
import type { TestServer } from '../../apps/server/src/testing/test-server.ts';

type People = Record<'admin' | 'trainer' | 'participant' | 'graduate', Person>;

/** The ids and paths in the demo institution that the tour's addresses name. */
export type Landmarks = Awaited<ReturnType<typeof findLandmarks>>;

function first<Item>(items: Item[], matches: (item: Item) => unknown = () => true): Item {
  const item = items.find(matches);
  if (!item) throw new Error(`The demo has nothing that matches ${String(matches)}`);
  return item;
}

function titled(items: { id: string; title: string | null }[], title: string): string {
  const item = items.find((each) => each.title === title);
  if (!item) throw new Error(`The demo has nothing called "${title}".`);
  return item.id;
}

/** Adds the recorded session that the demo lacks. */
async function findItems({ api }: Person, id: string) {
  const { materials, sessions } = await api.courses.get({ id });
  const video = first(materials, ({ kind }) => kind === 'video');
  const recording = await api.sessions.create({
    id,
    type: 'archive',
    title: 'Charts, recorded',
    recordingAssetId: video.assetId,
  });
  return {
    page: titled(materials, 'Before we start'),
    video: video.id,
    pdf: first(materials, ({ mediaType }) => mediaType === 'application/pdf').id,
    file: first(materials, ({ title }) => title.startsWith('Sales table')).id,
    link: titled(materials, 'More on pivot tables'),
    live: titled(sessions, 'Joins and keys'),
    workshop: titled(sessions, 'Workshop 4'),
    recording: recording.id,
  };
}

/** Starts an attempt of each kind. The exam is one whose time does not run out during a tour. */
async function findWork({ trainer, participant }: People, id: string) {
  const { assessments } = await trainer.api.courses.get({ id });
  const homework = titled(assessments, 'Clean the order list');
  const exam = titled(assessments, 'Mid-course exam');
  const survey = titled(assessments, 'Half-way check');
  const openHomework = titled(assessments, 'Join orders to products');
  const longExam = await setExam(trainer, id, {
    title: 'Practice exam',
    timeLimitMin: 180,
    questions: [{ ...singleChoice(), type: 'multi' }, singleChoice(), essay()],
  });

  const { items: waiting } = await trainer.api.grading.queue({});
  async function attemptAt(assessmentId: string): Promise<string> {
    const { items } = await trainer.api.grading.roster({ id: assessmentId });
    const { attempts } = first(items, (entry) => entry.id === participant.member.id);
    return first(attempts).id;
  }
  return {
    homework,
    exam,
    survey,
    openHomework,
    openExam: titled(assessments, 'Quick check: grouping'),
    homeworkAttempt: (await draft(participant, openHomework, ['The order number.'])).id,
    examAttempt: (await draft(participant, longExam.id)).id,
    surveyAttempt: (await draft(participant, survey)).id,
    gradedHomework: await attemptAt(homework),
    gradedExam: await attemptAt(exam),
    handIn: first(waiting).id,
  };
}

export async function findLandmarks(server: TestServer, people: People) {
  const { api } = people.admin;
  const { items: courses } = await api.courses.list({});
  const course = titled(courses, 'Data Analysis');
  const member = people.participant.member.id;
  const certificate = first((await people.graduate.api.certificates.list({})).items);
  const pathOf = (url: string) => new URL(url, server.url).pathname;

  return {
    course,
    pastCourse: certificate.courseId,
    courseOnSale: titled(courses, 'Spanish for Beginners'),
    draftCourse: titled(courses, 'Bookkeeping Basics'),
    ...(await findItems(people.trainer, course)),
    ...(await findWork(people, course)),
    member,
    invite: (await api.members.invite({ role: 'participant' })).code,
    announcement: titled(
      (await api.announcements.list({})).items,
      'The next workshop is in Room 4',
    ),
    certificate: certificate.id,
    certificateCheck: pathOf(certificate.checkUrl),
    template: first((await api.certificates.templates({})).items).id,
    sale: first((await api.sales.list({ status: 'paid' })).items).id,
    catalogue: pathOf((await api.storefront.catalogueLink()).url),
    coursePage: pathOf((await api.storefront.courseLink({ id: course })).url).replace('/c/', ''),
    unsubscribe: `/api/unsubscribe/${member}/${unsubscribeSignature(server.context, member)}`,
  };
}
