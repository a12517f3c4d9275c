import { contract } from '@lectern/core/contract';
import { act, screen } from '@testing-library/react-native';
import { setConnected } from '@/testing/device';
import { serve } from '@/testing/fake-server';
import { waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

/** Sets the clock on the day of the lesson, and lets the screen notice. */
async function itIsNow(time) {
  jest.setSystemTime(new Date(`2027-03-09T${time}:00Z`));
  await waitSeconds(5);
}

const lesson = {
  id: 'joins',
  courseId: 'data',
  courseTitle: 'Data Analysis',
  type: 'live',
  title: 'Joins and keys',
  startsAt: '2027-03-09T18:00:00Z',
  durationMin: 90,
  location: null,
  status: 'scheduled',
};

test('a new admin sees "No courses yet", the first steps and the join code', async () => {
  serve(contract.home.get, {
    view: 'staff',
    hasCourses: false,
    upcoming: [],
    gettingStarted: { logo: true, payout: false, course: false, people: false },
    paidWithoutSeat: [],
  });
  serve(contract.members.joinCode, { code: 'ABCD2345' });
  await renderApp('/', makeMe('admin'));

  expect(await screen.findByText('No courses yet')).toBeVisible();
  expect(screen.getByText('1 of 4 done')).toBeVisible();
  expect(await screen.findByText('ABCD2345')).toBeVisible();
  expect(screen.queryByText('Needs you')).toBeNull();
});

test('staff see what needs them, and a room that opens while they wait', async () => {
  serve(contract.home.get, {
    view: 'staff',
    hasCourses: true,
    upcoming: [lesson],
    gettingStarted: null,
    paidWithoutSeat: [{ courseId: 'data', courseTitle: 'Data Analysis', count: 2 }],
  });
  await renderApp('/', makeMe('admin'));
  await itIsNow('17:49');
  expect(await screen.findByText('2 people paid but have no seat')).toBeVisible();
  expect(screen.queryByText('Room open')).toBeNull();

  await itIsNow('17:50');

  expect(screen.getByText('Room open')).toBeVisible();
});

test('as time passes Join appears and a lapsed hold goes; offline, Join is disabled', async () => {
  serve(contract.home.get, {
    view: 'participant',
    hasCourses: true,
    upcoming: [lesson],
    holds: [{ courseId: 'sql', courseTitle: 'SQL', holdExpiresAt: '2027-03-09T17:50:00Z' }],
  });
  await renderApp('/', makeMe('participant', 'Mina'));
  await itIsNow('17:49');
  expect(await screen.findByText('Finish paying for SQL')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();

  await itIsNow('17:50');
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  expect(screen.queryByText('Finish paying for SQL')).toBeNull();

  act(() => setConnected(false));
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});
