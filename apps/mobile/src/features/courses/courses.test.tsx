import { contract } from '@lectern/core/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { makeCourse, makeEnrollment, makeStaffCourse } from '@/testing/courses';
import { setConnected } from '@/testing/device';
import { serve } from '@/testing/fake-server';
import { press, type } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const mina = makeMe('participant', 'Mina');
const trainer = makeMe('trainer');
const serveList = (...items) => serve(contract.courses.list, { items, nextCursor: null });

test('the catalogue shows price, mode and "Full", filtered as its address says', async () => {
  const requests = serveList(makeCourse({ capacity: 1, seatsLeft: 0 }));
  await renderApp('/catalogue?mode=online&search=data', mina);

  expect(await screen.findByRole('button', { name: /Data Analysis/ })).toHaveTextContent(
    /Online.*Full.*€49\.00/,
  );
  expect(requests[0].input).toEqual({ mode: 'online', search: 'data' });
});

test('an empty My courses leads to the catalogue', async () => {
  serveList();
  const app = await renderApp('/my-courses', mina);
  await press('Browse the catalogue');
  expect(app.pathname()).toBe('/catalogue');
});

test('staff see each course’s status and seats', async () => {
  serveList(makeStaffCourse({ status: 'draft', capacity: 20, seatsTaken: 3 }));
  await renderApp('/courses', trainer);
  expect(await screen.findByRole('button', { name: /Data Analysis/ })).toHaveTextContent(
    /Draft.*3 of 20 seats taken/,
  );
});

test.each([
  ['Buy', {}],
  ['Enrol', { priceMinor: 0 }],
  ['Continue payment', { seatsLeft: 0, enrollment: makeEnrollment('pending_payment') }],
])('Course detail offers %s, except offline', async (name, changes) => {
  serve(contract.courses.get, makeCourse(changes));
  await renderApp('/courses/data', mina);
  expect(await screen.findByRole('button', { name })).toBeEnabled();

  act(() => setConnected(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(screen.getByText(/You are offline/)).toBeVisible();
});

test('a new course refuses an ambiguous price, and then opens the editor', async () => {
  const created = serve(contract.courses.create, makeStaffCourse());
  const app = await renderApp('/courses/new', trainer);
  await type('Title', 'Data Analysis');

  await type('Price', '1,500');
  await press('Create course');
  expect(await screen.findByText(/two different amounts/)).toBeVisible();
  await type('Price', '19,99');
  await press('Create course');

  await waitFor(() => expect(app.pathname()).toBe('/courses/data/edit'));
  expect(created.map(({ input }) => input)).toMatchObject([
    { priceMinor: 1999, currency: 'EUR', completionRule: { minAttendancePct: 80 } },
  ]);
});

test('a participant cannot open the editor', async () => {
  const app = await renderApp('/courses/data/edit', mina);
  await waitFor(() => expect(app.pathname()).toBe('/'));
});
