import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { makeSession, makeStaffCourse } from '@/testing/courses';
import { problem, serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

test('Run again suggests the week after the course, and keeps the choices if it fails', async () => {
  const sessions = [
    makeSession({ id: 'rows', startsAt: '2090-03-07T18:00:00.000Z' }),
    makeSession({ id: 'joins', startsAt: '2090-03-14T18:00:00.000Z' }),
  ];
  serve(contract.courses.get, makeStaffCourse({ sessions }));
  const copies = serve(contract.copies.runAgain, problem('not_allowed'));
  await renderApp('/courses/data/run-again', makeMe('trainer'));
  expect(
    await screen.findByText('2 sessions, Tue 21 Mar 2090 to Tue 28 Mar 2090'),
  ).toBeOnTheScreen();

  await press('Friday', 'checkbox');
  await press('Copy to the new dates');
  expect(await screen.findByText(/not allowed/i)).toBeOnTheScreen();
  expect(screen.getByText('2 sessions, Tue 21 Mar 2090 to Fri 24 Mar 2090')).toBeOnTheScreen();
  expect(copies[0]?.input).toEqual({
    title: 'Data Analysis',
    startsOn: '2090-03-21',
    weekdays: [2, 5],
  });
});
