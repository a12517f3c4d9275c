import { contract } from '@lectern/core/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { makeCourse, makeEnrollment, makeSession, makeStaffCourse } from '@/testing/courses';
import { setConnected } from '@/testing/device';
import { problem, serve } from '@/testing/fake-server';
import { press, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { latestPlayer } from '@/testing/video';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const mina = makeMe('participant', 'Mina');
const enrollment = makeEnrollment('active');
const place = { courseId: 'data', sectionId: null, sessionId: null, locked: false, done: false };
const material = (id, order, more) => ({ ...place, id, title: id, order, kind: 'page', ...more });
const clip = material('Clip', 1, { kind: 'video', assetId: 'film' });

async function openClip(course, me = mina) {
  serve(contract.courses.get, course);
  serve(contract.progress.get, { courseId: 'data', positionSec: 40, watchedPct: 20 });
  const reports = serve(contract.progress.watch, { watchedPct: 25 });
  await renderApp('/items/Clip', me);
  await screen.findByRole('button', { name: 'Full screen' });
  act(() => latestPlayer().load(200));
  return reports;
}

async function playFor(seconds) {
  for (let second = 0; second < seconds; second++) {
    await waitSeconds(1);
    act(() => latestPlayer().seekBy(1));
  }
}

test('a video resumes, and is saved on pause, in the background and on leaving', async () => {
  const reports = await openClip(makeCourse({ enrollment, materials: [clip] }));
  expect(latestPlayer().currentTime).toBe(40);
  expect(latestPlayer().source.headers.Authorization).toMatch(/^Bearer /);

  act(() => latestPlayer().play());
  await playFor(2);
  act(() => latestPlayer().pause());
  expect(await screen.findByText('25% watched')).toBeVisible();

  act(() => latestPlayer().play());
  await press('Forward 10 seconds');
  await playFor(1);
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));
  await playFor(1);
  await press('Previous: Rows and columns');

  await waitFor(() => expect(reports).toHaveLength(3));
  expect(reports.map(({ input }) => input.positionSec)).toEqual([42, 53, 54]);
  expect(reports[2].input).toMatchObject({
    source: 'film',
    played: [
      [40, 42],
      [52, 54],
    ],
  });
});

test('a failed save is shown, and made up for', async () => {
  await openClip(makeCourse({ enrollment, materials: [clip] }));
  serve(contract.progress.watch, problem('not_allowed'));
  act(() => latestPlayer().play());
  await playFor(2);
  act(() => latestPlayer().pause());
  expect(await screen.findByText(/not saved yet/)).toBeVisible();

  const reports = serve(contract.progress.watch, { watchedPct: 21 });
  await waitSeconds(10);

  expect(reports.map(({ input }) => input.played)).toEqual([[[40, 42]]]);
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('staff record nothing', async () => {
  const openings = serve(contract.progress.open);
  const reports = await openClip(makeStaffCourse({ materials: [clip] }), makeMe('trainer'));
  act(() => latestPlayer().play());
  await playFor(11);
  expect([...openings, ...reports]).toEqual([]);
});

test('a linked video loads in a web view after a tap, and another link in the browser', async () => {
  const materials = [
    material('Talk', 1, { kind: 'video', url: 'https://vimeo.com/123456' }),
    material('Reading', 2, { kind: 'link', url: 'https://example.com/reading' }),
  ];
  serve(contract.courses.get, makeCourse({ enrollment, materials }));
  const openings = serve(contract.progress.open);
  await renderApp('/items/Talk?course=data', mina);
  await screen.findByText(/Nothing is loaded from Vimeo/);
  expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
  expect(openings).toEqual([]);

  await press('Play video from Vimeo');
  expect(screen.UNSAFE_getByType('WebView').props.source.uri).toContain('/video/123456');
  await press('Next: Reading');
  await press('Open link');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/reading');
  await waitFor(() => expect(openings).toHaveLength(2));
});

test('the course page tells what is done, cancelled and still shut, also offline', async () => {
  const releaseAt = '2099-03-01T12:00:00.000Z';
  const cancelled = { status: 'cancelled', cancelReason: 'The trainer is ill.', done: null };
  const course = makeCourse({
    enrollment,
    sections: [{ id: 'late', title: 'Week 2', releaseAt }],
    sessions: [makeSession(cancelled)],
    materials: Array.from({ length: 300 }, (_, index) =>
      material(`Page${index}`, index + 1, { done: index < 2 }),
    ),
  });
  serve(contract.courses.get, course);
  const app = await renderApp('/courses/data', mina);
  await screen.findByText('2 of 300 done');
  act(() => setConnected(false));

  expect(screen.getByText(/The trainer is ill/)).toBeVisible();
  expect(screen.getByText(/^Opens on/)).toBeVisible();
  expect(screen.getAllByLabelText('Done')).toHaveLength(2);
  expect(screen.queryByText('Page39')).toBeNull();
  await press('Show 40 more');
  expect(screen.getByText('Page39')).toBeVisible();
  await press('Continue');
  expect(app.pathname()).toBe('/items/Page2');
});

test('a link that the URL parser refuses does not break the syllabus', async () => {
  const materials = [material('Odd', 1, { kind: 'link', url: 'https://[broken/' })];
  serve(contract.courses.get, makeCourse({ enrollment, sessions: [], materials }));
  await renderApp('/courses/data', mina);
  await screen.findByText('Syllabus');
  expect(screen.getAllByText('Link')).toHaveLength(2);
});

test('staff go from an item straight to its editor', async () => {
  const materials = [material('Reading', 1, { kind: 'link', url: 'https://example.com/' })];
  serve(contract.courses.get, makeStaffCourse({ materials }));
  const app = await renderApp('/items/Reading?course=data', makeMe('trainer'));
  await press('Edit Reading');
  expect(app.pathname()).toBe('/materials/Reading/edit');
});

test.each([
  ['active', 'You are enrolled', 'Completed'],
  ['completed', 'Completed', 'You are enrolled'],
])('the course of an enrollment that is %s says "%s"', async (status, said, unsaid) => {
  serve(contract.courses.get, makeCourse({ enrollment: makeEnrollment(status) }));
  await renderApp('/courses/data', mina);
  expect(await screen.findByText(said)).toBeVisible();
  expect(screen.queryByText(unsaid)).toBeNull();
});
