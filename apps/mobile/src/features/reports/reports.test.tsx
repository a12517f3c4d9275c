import { contract } from '@lectern/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { saveDownload } from '@/features/assets/save-download';
import { serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { describeDays, overlap, presets } from './parts/days';

jest.mock('@/features/assets/save-download', () => ({ saveDownload: jest.fn() }));

const figures = { attendancePct: 89.96, averageScorePct: null, focusPct: null };

function person(name, more) {
  const counts = { attended: 1, held: 4, homeworkDone: 0, homeworkSet: 0, bestExamPct: null };
  const seat = { memberId: name, name, group: null, courseId: 'c1', courseTitle: 'Data' };
  return { ...seat, ...figures, ...counts, verdict: 'onCourse', concerns: [], ...more };
}

const tomas = person('Tomas', { verdict: 'atRisk', concerns: [{ kind: 'absences', figure: 3 }] });
const group = { ...figures, participants: 2, started: 2, completed: 0, completionPct: 0 };

function serveCourse() {
  serve(contract.courses.list, { items: [{ id: 'c1', title: 'Data' }], nextCursor: null });
  return serve(contract.reports.summary, {
    ...group,
    onCourse: 1,
    onCoursePct: 50,
    surveyAverage: null,
    distribution: [{ fromPct: 70, count: 2 }],
    weeks: [{ day: '2027-03-01', attendancePct: 75, averageScorePct: null }],
    unmarkedSessions: [],
    runs: [],
    people: [person('Mina'), tomas],
  });
}

test('no data reads as a dash, and a bar opens its people within the filter', async () => {
  const asked = serveCourse();
  await renderApp('/reports?course=c1&from=2027-03-03&group=Acme', makeMe('trainer'));
  expect(await screen.findByRole('button', { name: 'Attended: 89.9%' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Score: –' })).toBeVisible();

  await press('1 Mar: 75%');
  await type('Search people', 'tom');
  expect(asked.at(-1).input).toEqual({
    courseId: 'c1',
    from: '2027-03-03',
    to: '2027-03-07',
    group: 'Acme',
  });
  expect(screen.getByRole('button', { name: /^Tomas, / })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Mina, / })).toBeNull();
});

test('a report is exported under a telling name, and is not kept on the phone', async () => {
  serveCourse();
  await renderApp('/reports?course=c1&group=A%26B', makeMe('trainer'));
  await screen.findByText('On course to complete');
  await press('Export CSV');

  await waitFor(() => expect(saveDownload).toHaveBeenCalled());
  expect(saveDownload).toHaveBeenCalledWith(
    '/api/reports?courseId=c1&group=A%26B&format=csv',
    'Overview - Data - A&B.csv',
  );
  await waitSeconds(1);
  const stored = await AsyncStorage.getItem('lectern.cache');
  expect(stored).toContain('courses.list');
  expect(stored).not.toContain('Tomas');
});

test('revenue stands against the period before, apart from test payments', async () => {
  const trend = (current, previous) => ({ current, previous, series: [current] });
  serve(contract.reports.institution, {
    step: 'week',
    days: ['2027-03-01'],
    activeParticipants: trend(4, 0),
    enrollments: trend(3, 3),
    revenue: [
      { ...trend(15000, 10000), currency: 'EUR', isTest: false, byCourse: { c1: 15000 } },
      { ...trend(900, 1800), currency: 'EUR', isTest: true, byCourse: { c1: 900 } },
    ],
    courses: [
      { ...group, courseId: 'c1', title: 'Data', fillPct: null, onCoursePct: 50, rating: 4.25 },
    ],
    trainers: [
      {
        memberId: 't1',
        name: 'Jonas',
        waiting: 2,
        graded: 0,
        turnaroundHours: null,
        backlog: [{ assessmentId: 'a1', title: 'Essay', courseTitle: 'Data', waiting: 2 }],
      },
    ],
  });
  const asked = serve(contract.reports.enrollments, { rows: [] });
  await renderApp('/reports?from=2027-03-01', makeMe('admin'));

  await screen.findByRole('button', { name: /^Revenue in EUR: €150.00, ↑ 50% from €100.00/ });
  expect(screen.getByText('2 participants · €150.00 · €9.00 (test)')).toBeVisible();
  await press(/^Jonas, Waiting 2/);
  expect(await screen.findByRole('button', { name: /Data · 2 waiting/ })).toBeOnTheScreen();
  await press('Close');
  await press(/^Test payments in EUR: €9.00, ↓ 50%/);
  expect(await screen.findByText('Nobody to show')).toBeVisible();
  expect(asked[0].input).toEqual({ from: '2027-03-01', currency: 'EUR', isTest: true });
});

test('the attention list gives the reasons', async () => {
  serve(contract.reports.attention, { total: 1, people: [tomas] });
  await renderApp('/reports?tab=attention', makeMe('trainer'));
  expect(await screen.findByText(/Missed 3 sessions in a row/)).toBeVisible();
  expect(screen.getByText('At risk')).toBeVisible();
});

test('periods cross the ends of months and years', () => {
  expect(presets.lastMonth('2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(describeDays(presets.last7Days('2027-01-03'))).toBe('28 Dec 2026 – 3 Jan 2027');
  expect(overlap({ to: '2027-03-04' }, { from: '2027-03-01', to: '2027-03-07' })).toEqual({
    from: '2027-03-01',
    to: '2027-03-04',
  });
});
