import { contract } from '@lectern/core/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import {
  makeCourse,
  makeEnrollment,
  makeSession,
  makeStaffCourse,
  minutesFromNow,
} from '@/testing/courses';
import { setConnected } from '@/testing/device';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const mina = makeMe('participant', 'Mina');
const trainer = makeMe('trainer');

test('a live session needs a date and a time, and an archive does not', async () => {
  serve(contract.courses.get, makeStaffCourse({ sessions: [] }));
  const created = serve(contract.sessions.create, makeSession());
  await renderApp('/courses/data/sessions/new', trainer);

  await press('Save');
  expect(await screen.findByText('Choose a date and a time.')).toBeVisible();
  await press('Archive', 'radio');
  await press('Save');

  await waitFor(() => expect(created).toHaveLength(1));
  expect(created[0].input).toMatchObject({ type: 'archive', startsAt: null });
});

test('a refused delete says why, and keeps what was typed', async () => {
  serve(contract.courses.get, makeStaffCourse());
  serve(contract.sessions.get, makeSession());
  serve(contract.sessions.remove, problem('last_session'));
  await renderApp('/sessions/rows/edit', trainer);
  await type('Notes', 'Bring a laptop');

  await press('Delete session');

  expect(await screen.findByText(/A published course needs a session/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring a laptop');
});

test('Join shows by itself ten minutes before the start', async () => {
  const sessions = [makeSession({ startsAt: minutesFromNow(11) })];
  serve(contract.courses.get, makeCourse({ sessions, enrollment: makeEnrollment('active') }));
  await renderApp('/courses/data', mina);
  await screen.findAllByText('Rows and columns');
  expect(screen.queryByText('Join')).toBeNull();

  await waitSeconds(70);

  expect(screen.getByRole('button', { name: 'Join Rows and columns' })).toBeEnabled();
});

test('the room waits for a connection, joins once and opens the meeting link', async () => {
  const meetingUrl = 'https://meet.example.com/data';
  const session = { ...makeSession({ meetingUrl }), courseTitle: 'Data Analysis' };
  const joins = serve(contract.sessions.join, session);
  const app = await renderApp('/profile', mina);
  act(() => setConnected(false));
  act(() => router.push('/sessions/rows/room'));
  expect(await screen.findByText('You are offline')).toBeVisible();

  act(() => setConnected(true));
  await press('Open meeting link');
  await press('Leave');

  expect(openBrowserAsync).toHaveBeenCalledWith(meetingUrl);
  expect(joins).toHaveLength(1);
  await waitFor(() => expect(app.pathname()).toBe('/courses/data'));
});
