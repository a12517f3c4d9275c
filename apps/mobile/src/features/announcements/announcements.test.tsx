import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { problem, serve } from '@/testing/fake-server';
import { press, type, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const pageOf = (...items) => ({ items, nextCursor: null });
const smsReach = { channel: 'sms', reached: 1, switchedOff: 2, noAddress: 3 };
const roomChange = {
  id: 'room',
  title: 'Thursday is in Room 4',
  body: 'Take the stairs.',
  channels: ['sms'],
  courseId: 'data',
  courseTitle: 'Data Analysis',
  namedCount: null,
  authorName: 'Deniz',
  sendAt: '2099-03-09T09:00:00.000Z',
  status: 'failed',
  reach: [smsReach],
  tally: [{ channel: 'sms', state: 'failed', count: 1 }],
};

test('staff open an announcement, see who was left out and what failed, and retry', async () => {
  serve(contract.announcements.list, pageOf(roomChange));
  serve(contract.announcements.get, roomChange);
  const deliveries = [{ channel: 'sms', state: 'failed', failure: 'daily_cap' }];
  serve(contract.announcements.recipients, pageOf({ id: 'mina', name: 'Mina', deliveries }));
  const retries = serve(contract.announcements.retry);
  await renderApp('/announcements', makeMe('trainer'));

  await press(/Thursday is in Room 4/);
  expect(await screen.findByText('SMS: over the daily cap')).toBeVisible();
  expect(screen.getByText('Left out: 2 switched it off, 3 with no phone number')).toBeVisible();
  await press('Retry 1 failed delivery');
  await waitSeconds(1);
  expect(retries).toHaveLength(1);
});

test('the editor counts SMS parts, holds back 161 characters, and keeps the text when refused', async () => {
  serve(contract.announcements.get, { ...roomChange, status: 'scheduled', reach: [], tally: [] });
  serve(contract.announcements.recipients, pageOf());
  const edits = serve(contract.announcements.update, problem('announcement_sent'));
  await renderApp('/announcements/room', makeMe('trainer'));
  await press('Edit');

  await type('Message', 'a'.repeat(161));
  await press('Schedule');
  expect(await screen.findByText(/An SMS holds at most 160/)).toBeOnTheScreen();
  expect(edits).toEqual([]);

  const body = `${'a'.repeat(70)}ş`;
  await type('Message', body);
  expect(await screen.findByText('71 of 160 characters · 2 SMS parts')).toBeOnTheScreen();
  await press('Schedule');
  expect(await screen.findByText('This announcement has already gone out.')).toBeOnTheScreen();
  expect(edits).toMatchObject([{ input: { body, sendAt: roomChange.sendAt } }]);
  expect(screen.getByDisplayValue(body)).toBeOnTheScreen();
});

test('an unread entry of the inbox is marked, and opens its link', async () => {
  const entry = { ...roomChange, kind: 'announcement', createdAt: roomChange.sendAt };
  serve(contract.messages.inbox, {
    ...pageOf({ ...entry, link: '/my-courses', isRead: false }),
    unread: 1,
  });
  const marks = serve(contract.messages.markRead);
  const app = await renderApp('/inbox', makeMe('participant'));

  expect(await screen.findByText('New')).toBeVisible();
  await press(/Thursday is in Room 4/);
  await waitSeconds(1);
  expect(marks).toMatchObject([{ url: '/inbox/room/read' }]);
  expect(app.pathname()).toBe('/my-courses');
});
