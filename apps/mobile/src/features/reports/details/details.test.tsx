import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { serve } from '@/testing/fake-server';
import { press, type } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const { reports } = contract;
const open = (address: string) => renderApp(address, makeMe('trainer'));
const openTab = (tab: string) => open(`/reports?course=c1&tab=${tab}`);

const mina = { memberId: 'm1', name: 'Mina', group: null };
const tomas = { memberId: 'm2', name: 'Tomas', group: 'Acme' };
const late = { standing: 'graded', scorePct: 89.655, late: true, submissionId: 's1' };
const missing = { standing: 'missing', scorePct: null, late: false, submissionId: null };
const essay = { id: 'a1', title: 'Essay', kind: 'homework' };
const gradebook = {
  averageScorePct: 89.655,
  assessments: [{ ...essay, averageScorePct: 89.655 }],
  rows: [
    { ...mina, averageScorePct: 89.655, cells: [late] },
    { ...tomas, averageScorePct: null, cells: [missing] },
  ],
};

const phone = Dimensions.get('window');
afterEach(() => Dimensions.set({ window: phone }));

test('on a phone the gradebook is a list of people, who unfold to their work', async () => {
  serve(reports.gradebook, gradebook);
  const app = await openTab('gradebook');

  await press('Tomas, Average: No data, 1 missing');
  expect(screen.getByText('Missing')).toBeVisible();
  await type('Search people', 'mina');
  expect(screen.queryByText('Tomas')).toBeNull();

  await press('Mina, Average: 89.7%');
  await press(/89.7%, Late/);
  expect(app.pathname()).toBe('/grading/s1');
});

test('on a tablet it is a grid', async () => {
  Dimensions.set({ window: { ...phone, width: 1200 } });
  serve(reports.gradebook, gradebook);
  await openTab('gradebook');

  expect(await screen.findByLabelText('Tomas, Essay, Homework: Missing')).toBeVisible();
  await press('Name, lowest first');
  const cells = screen.getAllByLabelText(/^(Mina|Tomas), Average/);
  expect(cells[0]).toHaveTextContent('–');
  expect(cells[1]).toHaveTextContent('89.7%');
});

test('a session without a register has no rate, and opens its register', async () => {
  const session = { id: 'x1', title: null, type: 'live', startsAt: '2027-02-10T12:00:00Z' };
  serve(reports.attendance, {
    attendancePct: null,
    sessions: [{ ...session, hasRegister: false, attended: 0, attendancePct: null }],
    rows: [{ ...mina, attendancePct: null, marks: [null] }],
  });
  const app = await openTab('attendance');

  await press('10 Feb: –');
  expect(app.pathname()).toBe('/sessions/x1/register');
});

test('an outcome opens onto its questions', async () => {
  const question = { id: 'q1', prompt: 'Which join?', assessmentId: 'a1', averagePct: 50 };
  serve(reports.outcomes, {
    outcomes: [
      { tag: 'Joins', masteryPct: 50, questions: [{ ...question, assessmentTitle: 'Quiz' }] },
    ],
    rows: [{ ...mina, mastery: [50] }],
  });
  const app = await openTab('outcomes');

  expect(await screen.findByText('Lowest: Joins, 50%')).toBeVisible();
  await press('Joins: 50%');
  await press(/Which join/);
  expect(app.pathname()).toBe('/reports/assessments/a1');
});

test("an assessment's figure opens onto its people, under the same filter", async () => {
  const question = { id: 'q1', type: 'text', prompt: 'Why?', points: 29, advice: null };
  const criteria = [{ title: 'Clarity', averagePct: 75 }];
  const requests = serve(reports.assessment, {
    ...essay,
    ...{ expected: 2, handedIn: 1, handInPct: 50, onTimePct: 0, passPct: 90, passRatePct: 0 },
    ...{ meanPct: 89.655, medianPct: 89.655, deviationPct: null, medianMinutes: 180 },
    ...{ attemptCount: 1, mean: 26, sd: null, standardError: null, alpha: null },
    distribution: [{ fromPct: 80, count: 1 }],
    questions: [{ ...question, facility: 0.9, discrimination: null, options: [], criteria }],
    people: [
      { ...mina, ...late, firstHandIn: { late: true, minutes: 180 } },
      { ...tomas, ...missing, firstHandIn: null },
    ],
  });
  await open('/reports/assessments/a1?from=2027-03-01');

  expect(await screen.findByLabelText('Clarity: 75%')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Alpha: –/ })).toBeVisible();
  await press(/^Time taken: 3\sh/);
  expect(await screen.findByText('Mina')).toBeVisible();
  expect(screen.queryByText('Tomas')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Not passed · 1' })).toBeVisible();
  expect(requests.at(-1)?.input).toMatchObject({ from: '2027-03-01' });
});

test('a video opens onto how much each person watched', async () => {
  const video = { id: 'v1', title: 'Intro', kind: 'video', opened: 1, openedPct: 100 };
  const at = '2027-02-10T12:00:00Z';
  serve(reports.engagement, {
    items: [{ ...video, watchedPct: 40 }],
    rows: [{ ...mina, opened: 1, lastActiveAt: at }],
  });
  serve(reports.item, {
    ...video,
    watchedPct: 40,
    rows: [{ ...mina, lastOpenedAt: at, watchedPct: 40 }],
  });
  await openTab('engagement');

  await press('Intro: 100% · 40% watched');
  expect(await screen.findByRole('button', { name: /^Mina,.*Watched 40%/ })).toBeVisible();
});

test('a withheld survey says why, and an empty tab what would fill it', async () => {
  const survey = { id: 'f1', title: 'Feedback', responses: null, responsePct: null, questions: [] };
  serve(reports.surveys, { surveys: [{ ...survey, withheld: true }] });
  serve(reports.assessments, { rows: [] });
  await openTab('surveys');

  expect(await screen.findByText(/fewer than five responses/)).toBeVisible();
  await press('Questions', 'tab');
  expect(await screen.findByText(/Publish one in the course/)).toBeVisible();
});
