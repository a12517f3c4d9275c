import { readdirSync } from 'node:fs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openCheckout } from '@/features/enrollments/open-checkout';
import { setConnected } from '@/testing/device';
import { problem } from '@/testing/fake-server';
import { waitSeconds } from '@/testing/gestures';
import { makeMe, signInAs } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { SAMPLE_ID, serveSamples } from '@/testing/sample-replies';

// Each route file under `app/(app)`, with a text that only its finished screen shows.
// A field such as `title` is served as "Sample title".

/** Screens that have nothing to wait for. */
const READY_AT_ONCE = {
  '(admin)/certificate-templates/new': 'New template',
  '(admin)/people/import': 'Or paste rows',
  '(auth)/claim': 'Got a code from the desk?',
  '(auth)/register': 'Your name',
  '(auth)/reset-password': 'Send code',
  '(auth)/sign-in': 'Forgot your password?',
  '(menu)/(participant)/profile': 'deniz@example.com',
  '(menu)/(staff)/account': 'deniz@example.com',
  '(staff)/courses/[id]/assessments/new': 'Hand in your work',
  '(staff)/courses/[id]/materials/new': 'Add page',
  '(staff)/courses/new': 'Create course',
  '+not-found': 'There is nothing at this address',
  join: 'You are signed in as Deniz.',
};

const FROM_THE_SERVER = {
  '(admin)/certificate-templates/[id]': 'Background',
  '(menu)/(admin)/sales': 'Sample memberName',
  '(menu)/(admin)/settings': 'Institution name',
  '(menu)/(participant)/catalogue': 'Sample title',
  '(menu)/(participant)/homework': 'Sample title',
  '(menu)/(participant)/inbox': 'Sample body',
  '(menu)/(participant)/my-courses': 'Sample title',
  '(menu)/(staff)/announcements': 'Sample title',
  '(menu)/(staff)/certificates': 'Sample title',
  '(menu)/(staff)/courses': 'Sample title',
  '(menu)/(staff)/grading': 'Sample memberName',
  '(menu)/(staff)/people': 'Sample name',
  '(menu)/(staff)/reports': 'Sample title',
  '(menu)/index': 'Due soon',
  '(menu)/schedule': /Sample courseTitle/,
  '(participant)/courses/[id]/certificate': 'Sample serial',
  '(participant)/courses/[id]/checkout': 'Sample title',
  '(participant)/my-certificates': 'Sample courseTitle',
  '(participant)/my-progress': 'Progress so far',
  '(participant)/purchases': 'Sample courseTitle',
  '(participant)/submissions/[id]/index': 'Sample prompt',
  '(public)/enrol/[coursePage]': 'Sample title',
  '(staff)/announcements/[id]': 'Sample body',
  '(staff)/assessments/[id]/edit': 'Sample filename',
  '(staff)/assessments/[id]/roster': 'Sample name',
  '(staff)/courses/[id]/certificates': 'Sample name',
  '(staff)/courses/[id]/edit': 'Sample title',
  '(staff)/courses/[id]/participants': 'Sample memberName',
  '(staff)/courses/[id]/preview': 'Sample description',
  '(staff)/courses/[id]/run-again': 'First session on',
  '(staff)/courses/[id]/series': 'A section for each week',
  '(staff)/courses/[id]/sessions/new': 'Meeting link',
  '(staff)/grading/[id]': 'Sample prompt',
  '(staff)/materials/[id]/edit': 'Sample filename',
  '(staff)/members/[id]': 'Sample email',
  '(staff)/reports/assessments/[id]/index': 'Score distribution',
  '(staff)/reports/assessments/[id]/people': 'Sample name',
  '(staff)/reports/course': 'Sample title',
  '(staff)/reports/items/[id]': 'Sample name',
  '(staff)/reports/people': 'Sample name',
  '(staff)/sessions/[id]/edit': 'Meeting link',
  '(staff)/sessions/[id]/register': 'Sample name',
  'assessments/[id]/index': 'Sample instructions',
  'certificates/[id]': 'Sample serial',
  'courses/[id]/index': 'Sample description',
  'items/[id]': 'Sample title',
  'sessions/[id]/room': 'Sample notes',
};

/** Opens a route without a network. The server's replies are whatever `answer` gives. */
async function openOffline(file, answer) {
  const role = /\((admin|staff)\)/.test(file) ? 'admin' : 'participant';
  jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') });
  serveSamples(role, answer);
  if (!file.includes('(auth)')) await signInAs(makeMe(role));
  setConnected(false);
  await renderApp(`/${file.replace(/\(\w+\)\/|\/?index$/g, '').replace(/\[\w+\]/, SAMPLE_ID)}`);
  // Its address alone leads back to the course.
  if (file.endsWith('checkout')) act(() => openCheckout(SAMPLE_ID));
}

async function after(change) {
  await act(async () => change());
  await waitSeconds(0.1);
}

const shows = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

test('every route file is listed', () => {
  const files = readdirSync('app/(app)', { recursive: true })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
  const listed = Object.keys({ ...READY_AT_ONCE, ...FROM_THE_SERVER });

  expect(listed.map((file) => `${file}.tsx`).sort()).toEqual(files.sort());
});

test.each(Object.entries(READY_AT_ONCE))('%s is drawn, also offline', async (file, content) => {
  await openOffline(file, (sample) => sample());
  shows('Offline');
  shows(content);

  await after(() => setConnected(true));
  shows(content);
});

test.each(Object.entries(FROM_THE_SERVER))(
  '%s is offline, loads, fails, and is drawn after Retry',
  async (file, content) => {
    let refuse;
    let reply = new Promise((resolve) => (refuse = () => resolve(problem('not_allowed'))));
    await openOffline(file, (sample) => reply ?? sample());
    shows('Offline');
    shows(/^(Not available offline|You are offline)$/);

    await after(() => setConnected(true));
    expect(screen.getAllByLabelText('Loading…')[0]).toBeOnTheScreen();

    await after(refuse);
    shows('You are not allowed to do this.');
    expect(screen.queryByText(content)).toBeNull();

    reply = undefined;
    await after(() => screen.getAllByText('Retry').forEach((retry) => fireEvent.press(retry)));
    expect((await screen.findAllByText(content))[0]).toBeOnTheScreen();
  },
);
