import { contract } from '@lectern/core/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { certificateSteps } from './certificate-steps';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const course = {
  courseId: 'data',
  courseTitle: 'Data Analysis',
  attended: 3,
  held: 4,
  attendancePct: 75,
  homeworkDone: 1,
  homeworkSet: 2,
  missingWork: 1,
  averageScorePct: 55,
  bestExamPct: 59.97,
  focusPct: null,
  verdict: 'behind',
  attendanceMet: false,
  scoreMet: false,
  sessionsToCome: 6,
  sessionsNeeded: 5,
  completionRule: { minAttendancePct: 80, minScorePct: 60 },
  progressPct: 40,
  examsToTake: [{ id: 'final', title: 'Final exam' }],
  mastery: [{ tag: 'Cleaning', masteryPct: 62.5 }],
};

test('a profile says why someone needs attention, and Print shares a PDF of it', async () => {
  const concerns = [{ kind: 'absences', figure: 3 }];
  serve(contract.reports.member, {
    ...{ memberId: 'ada', name: 'Ada', group: 'Acme', email: 'ada@example.com', phone: null },
    courses: [{ ...course, concerns }],
    timeline: [],
  });
  serve(contract.members.notes, { items: [] });
  serve(contract.reports.printMember, '<h1>Ada</h1>');
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/report.pdf' });
  await renderApp('/members/ada', makeMe('trainer'));

  expect(await screen.findByText('Missed 3 sessions in a row')).toBeOnTheScreen();
  await press('Print');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.lastCall).toMatchObject([{ html: '<h1>Ada</h1>', width: 595 }]);
  expect(shareAsync.mock.lastCall).toMatchObject([
    'file:///cache/report.pdf',
    { mimeType: 'application/pdf' },
  ]);
});

test('My progress says what is left, and never rounds a score up to the threshold', async () => {
  serve(contract.reports.myProgress, { courses: [course] });
  await renderApp('/my-progress', makeMe('participant'));

  expect(await screen.findByText('Attend 5 more of the 6 remaining sessions')).toBeOnTheScreen();
  expect(screen.getByText('Your best so far is 59.9%.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Final exam' })).toBeOnTheScreen();
});

test.each([
  [{ sessionsNeeded: 6 }, 'Attend all 6 remaining sessions'],
  [{ sessionsNeeded: null }, 'Too few sessions are left to reach 80% attendance'],
  [
    { sessionsNeeded: null, held: 0, sessionsToCome: 0 },
    'Attend the sessions, once they are scheduled',
  ],
  [{ attendanceMet: true }, 'You have attended enough sessions'],
  [{ completionRule: { minAttendancePct: 0, minScorePct: 60 } }, 'Score 60% or more in an exam'],
])('with %j the first step is "%s"', (change, title) => {
  expect(certificateSteps({ ...course, ...change })[0].title).toBe(title);
});
