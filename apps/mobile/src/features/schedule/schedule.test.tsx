import { contract } from '@lectern/core/contract';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { makeSession, minutesFromNow } from '@/testing/courses';
import { serve } from '@/testing/fake-server';
import { press } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('@/platform/api/server', () => ({
  serverUrl: 'https://school.example',
  usesCookie: false,
}));

const mina = makeMe('participant', 'Mina');

test("today's list says why a session is cancelled", async () => {
  const session = makeSession({ status: 'cancelled', cancelReason: 'Snow' });
  const entry = { ...session, kind: 'session', courseTitle: 'Data', at: minutesFromNow(0) };
  serve(contract.schedule.list, { items: [entry], nextAt: null });
  await renderApp('/schedule', mina);

  expect(await screen.findByText('Cancelled')).toBeVisible();
  expect(screen.getByText(/Snow/)).toBeVisible();
  expect(screen.getByRole('tab', { name: /1 entry$/ })).toBeSelected();
});

test('Subscribe hands the feed to the calendar app, and says so if there is none', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));
  serve(contract.schedule.list, { items: [], nextAt: null });
  serve(contract.schedule.feed, { token: 'secret' });
  await renderApp('/schedule', mina);

  await press('Sync with your calendar');
  await press('Subscribe');

  expect(openUrl).toHaveBeenCalledWith('webcal://school.example/api/calendars/secret/schedule.ics');
  expect(await screen.findByText(/Copy it into your calendar/)).toBeVisible();
});
