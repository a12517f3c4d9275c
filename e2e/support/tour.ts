import type { Guest, Landmarks } from './demo.ts';

/** One screen of the demo institution. `visit` in `visit.ts` opens it. */
export interface Stop {
  /** Unique, and fit for a file name. */
  name: string;
  as: Guest;
  /** `{course}` and the like stand for the demo's `Landmarks`. */
  address: string;
  /** The buttons that lead on from there, for what no address opens. */
  presses?: (string | RegExp)[];
  /** Where it ends, if that is not its address. */
  leadsTo?: string;
}

type Addresses = Record<string, string | Omit<Stop, 'name' | 'as'>>;

function tabs(name: string, address: string, names: string[]): Addresses {
  const joiner = address.includes('?') ? '&' : '?';
  return Object.fromEntries(
    names.map((tab) => [`${name}-${tab}`, `${address}${joiner}tab=${tab}`]),
  );
}

const stranger: Addresses = {
  'sign-in': '/sign-in',
  register: '/register',
  'register-invited': '/register?code={invite}',
  'reset-password': '/reset-password',
  claim: '/claim',
  enrol: '/enrol/{coursePage}',
  'public-catalogue': '{catalogue}',
  'public-course': '/c/{coursePage}',
  'public-syllabus': '/c/{coursePage}/syllabus',
  'public-preview-page': '/c/{coursePage}/preview/{page}',
  'public-preview-video': '/c/{coursePage}/preview/{video}',
  'certificate-check': '{certificateCheck}',
  unsubscribe: '{unsubscribe}',
};

const participant: Addresses = {
  home: '/',
  catalogue: '/catalogue',
  'my-courses': '/my-courses',
  ...tabs('homework', '/homework', ['open', 'handedIn', 'graded', 'missing']),
  schedule: '/schedule',
  inbox: '/inbox',
  profile: '/profile',
  join: '/join',
  'my-progress': '/my-progress',
  purchases: '/purchases',
  'course-enrolled': '/courses/{course}',
  'course-on-sale': '/courses/{courseOnSale}',
  'viewer-page': '/items/{page}?course={course}',
  'viewer-video': '/items/{video}?course={course}',
  'viewer-pdf': '/items/{pdf}?course={course}',
  'viewer-file': '/items/{file}?course={course}',
  'viewer-link': '/items/{link}?course={course}',
  'viewer-live': '/items/{live}?course={course}',
  'viewer-in-person': '/items/{workshop}?course={course}',
  'viewer-recording': '/items/{recording}?course={course}',
  room: '/sessions/{live}/room',
  'homework-set': '/assessments/{openHomework}',
  'homework-marked': '/assessments/{homework}',
  'exam-open': '/assessments/{openExam}',
  'attempt-homework': '/submissions/{homeworkAttempt}',
  'attempt-exam': '/submissions/{examAttempt}',
  'attempt-survey': '/submissions/{surveyAttempt}',
  'graded-homework': '/submissions/{gradedHomework}',
  'graded-exam': '/submissions/{gradedExam}',
  'not-found': '/nowhere',
};

const BUY = /^(Buy|Continue)/;
const checkout = {
  address: '/courses/{courseOnSale}',
  presses: [BUY],
  leadsTo: '/courses/{courseOnSale}/checkout',
};

const graduate: Addresses = {
  'my-certificates': '/my-certificates',
  certificate: {
    address: '/courses/{pastCourse}/certificate',
    leadsTo: '/certificates/{certificate}',
  },
  checkout,
  'checkout-card': { ...checkout, presses: [BUY, 'Pay by card'] },
};

const trainer: Addresses = {
  home: '/',
  courses: '/courses',
  'course-new': '/courses/new',
  course: '/courses/{course}',
  ...tabs('editor', '/courses/{course}/edit', ['syllabus', 'details', 'price', 'rules']),
  ...tabs('preview', '/courses/{course}/preview', ['visitor', 'participant']),
  'run-again': '/courses/{course}/run-again',
  series: '/courses/{course}/series',
  participants: '/courses/{course}/participants',
  eligibility: '/courses/{pastCourse}/certificates',
  'session-new': '/courses/{course}/sessions/new',
  'session-edit': '/sessions/{live}/edit',
  'session-view': '/items/{live}?course={course}',
  register: '/sessions/{workshop}/register',
  'page-new': '/courses/{course}/materials/new',
  'link-new': '/courses/{course}/materials/new?kind=link',
  'page-edit': '/materials/{page}/edit',
  'video-edit': '/materials/{video}/edit',
  'homework-new': '/courses/{course}/assessments/new',
  'homework-edit': '/assessments/{homework}/edit',
  'exam-edit': { address: '/assessments/{exam}/edit', presses: [/In a tidy table.*point/] },
  'survey-edit': '/assessments/{survey}/edit',
  roster: '/assessments/{homework}/roster',
  ...tabs('grading', '/grading', ['waiting', 'comments', 'held', 'released']),
  marking: '/grading/{handIn}',
  schedule: '/schedule',
  announcements: '/announcements',
  announcement: '/announcements/{announcement}',
  member: '/members/{member}',
  account: '/account',
};

const admin: Addresses = {
  home: '/',
  'editor-draft': '/courses/{draftCourse}/edit',
  ...tabs('people', '/people', ['participants', 'team', 'invites']),
  import: '/people/import',
  sales: '/sales',
  ...tabs('settings', '/settings', ['institution', 'payout', 'notices', 'public', 'storage']),
  certificates: '/certificates',
  certificate: '/certificates/{certificate}',
  'template-new': '/certificate-templates/new',
  'template-edit': '/certificate-templates/{template}',
  'report-institution': '/reports',
  'report-course': '/reports/course?course={course}',
  ...tabs('report', '/reports?course={course}', [
    'attention',
    'gradebook',
    'attendance',
    'questions',
    'outcomes',
    'engagement',
    'surveys',
  ]),
  'report-people': '/reports/people?course={course}&view=score',
  'report-revenue': '/reports/people?view=testPayments',
  'report-video': '/reports/items/{video}',
  'report-exam': '/reports/assessments/{exam}',
  'report-exam-people': '/reports/assessments/{exam}/people',
  'print-institution': '/api/reports/print',
  'print-course': '/api/reports/print?courseId={course}',
  'print-member': '/api/reports/members/{member}/print',
  receipt: '/api/sales/{sale}/receipt',
};

const addressesOf: Record<Guest, Addresses> = { stranger, participant, graduate, trainer, admin };

/** Every screen of the app, and every page that the server draws itself. */
export const tour: Stop[] = Object.entries(addressesOf).flatMap(([guest, addresses]) =>
  Object.entries(addresses).map(([name, way]) => ({
    name: `${guest}-${name}`,
    as: guest as Guest,
    ...(typeof way === 'string' ? { address: way } : way),
  })),
);

export function fillIn(address: string, landmarks: Landmarks): string {
  return address.replace(/\{(\w+)\}/g, (_, name: keyof Landmarks) => {
    if (!landmarks[name]) throw new Error(`The demo has no landmark called ${name}.`);
    return landmarks[name];
  });
}
