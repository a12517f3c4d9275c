import { contract } from '@lectern/core/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { serve } from '@/testing/fake-server';
import { press, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { queryClient } from '../cache';
import { reportCrash } from '../crash-reports';

let mockIsBroken = true;

jest.mock('../crash-reports', () => ({
  startCrashReports: async () => {},
  reportCrash: jest.fn(),
}));
jest.mock('@/features/accounts/memberships', () => ({
  Memberships() {
    if (mockIsBroken) throw new Error('Boom');
    return null;
  },
}));

beforeEach(() => {
  mockIsBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a screen that throws is reported, and Retry draws it again', async () => {
  await renderApp('/profile', makeMe('participant'));

  expect(await screen.findByText(/could not be shown/)).toBeVisible();
  expect(reportCrash).toHaveBeenCalledWith(new Error('Boom'));

  mockIsBroken = false;
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('Go to Home leaves a screen that stays broken, and drops what was cached', async () => {
  const app = await renderApp('/profile', makeMe('participant'));
  serve(contract.accounts.me, makeMe('participant'));
  queryClient.setQueryData(['suspect'], {});

  await press('Go to Home');
  await waitSeconds(1);

  await waitFor(() => expect(screen.queryByText(/could not be shown/)).toBeNull());
  expect(app.pathname()).toBe('/');
  expect(queryClient.getQueryData(['suspect'])).toBeUndefined();
});
