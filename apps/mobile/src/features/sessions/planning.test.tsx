import { contract } from '@lectern/core/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { makeSession, makeStaffCourse } from '@/testing/courses';
import { serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const trainer = makeMe('trainer');
const tuesday = makeSession({ startsAt: '2099-03-17T18:00:00.000Z' });
const thursday = makeSession({
  id: 'workshop',
  type: 'inPerson',
  location: 'Room 4',
  startsAt: '2099-03-19T18:00:00.000Z',
});

beforeEach(() => {
  serve(contract.courses.get, makeStaffCourse({ mode: 'blended', sessions: [tuesday, thursday] }));
  serve(contract.sessions.findClashes, { items: [] });
});

test("a new session goes on with the course's rhythm, in the section that it was added to", async () => {
  const created = serve(contract.sessions.create, tuesday);
  await renderApp('/courses/data/sessions/new?sectionId=week-2', trainer);

  await press('Save');

  await waitFor(() => expect(created).toHaveLength(1));
  expect(created[0].input).toMatchObject({
    sectionId: 'week-2',
    type: 'live',
    startsAt: '2099-03-24T18:00:00.000Z',
    durationMin: 90,
  });
});

test('an edit sends only what changed, and a hidden field does not hold it back', async () => {
  serve(contract.sessions.get, tuesday);
  const updates = serve(contract.sessions.update, tuesday);
  await renderApp('/sessions/rows/edit', trainer);

  await type('Meeting link', 'not a link');
  await press('Archive', 'radio');
  await press('Link', 'radio');
  await type('Video link', 'https://video.example/rows');
  await press('Save');

  await waitFor(() => expect(updates).toHaveLength(1));
  expect(updates[0].input).toEqual({
    type: 'archive',
    startsAt: null,
    videoUrl: 'https://video.example/rows',
    base: expect.objectContaining({ type: 'live', startsAt: tuesday.startsAt }),
  });
});

test('a blended series takes turns, skips a tapped date and warns of a clash', async () => {
  const clash = { index: 1, what: 'room', name: 'Room 4', courseTitle: null };
  serve(contract.sessions.findClashes, { items: [clash] });
  const created = serve(contract.sessions.createSeries, { items: [] });
  await renderApp('/courses/data/series', trainer);

  await press('Add sessions');
  expect(await screen.findByText('Choose at least one day.')).toBeVisible();
  await press('Tuesday', 'checkbox');
  await press('Thursday', 'checkbox');
  await type('Weeks', '2');
  await press('Tue 31 Mar 2099', 'checkbox');
  await waitSeconds(1);
  expect(await screen.findByText(/Room 4 is taken by another course/)).toBeVisible();
  await press('Add 3 sessions');

  await waitFor(() => expect(created).toHaveLength(1));
  expect(created[0].input).toMatchObject({
    startsOn: '2099-03-23',
    skip: ['2099-03-31'],
    location: 'Room 4',
    slots: [
      { weekday: 2, time: '18:00', type: 'live' },
      { weekday: 4, time: '18:00', type: 'inPerson' },
    ],
  });
});
