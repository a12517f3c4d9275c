import { contract } from '@lectern/core/contract';
import { isTimeZone } from '@lectern/core/rules/time';
import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { problem, serve } from '@/testing/fake-server';
import { press, type } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';
import { timeZoneOptions } from './time-zones';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const deniz = makeMe('admin');

async function openSettings(address = '/settings') {
  serve(contract.institutions.settings, {
    ...deniz.institution,
    smsSender: 'Northside',
    payout: { ready: false, testCards: false, testCardsAllowed: false },
  });
  await renderApp(address, deniz);
}

test('refused access to pictures asks for it, and leaves the logo alone', async () => {
  launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  const saves = serve(contract.institutions.setLogo);
  await openSettings();

  await press('Choose logo');

  expect(await screen.findByText('Allow files to upload')).toBeOnTheScreen();
  expect(saves).toHaveLength(0);
});

test('a refused save is shown, and keeps what was typed', async () => {
  serve(contract.institutions.update, problem('not_allowed'));
  await openSettings();

  await type('Institution name', 'Harbour School');
  await press('Save changes');

  expect(await screen.findByText(problem('not_allowed').document.detail)).toBeVisible();
  expect(screen.getByLabelText('Institution name')).toHaveDisplayValue('Harbour School');
});

test('test cards that the operator has not allowed are locked, with the reason', async () => {
  await openSettings('/settings?tab=payout');

  expect(await screen.findByRole('switch', { name: 'Test cards' })).toBeDisabled();
  expect(screen.getByText(/ALLOW_TEST_CARDS/)).toBeVisible();
});

test('the server takes every zone that is offered', () => {
  expect(timeZoneOptions.length).toBeGreaterThan(300);
  expect(timeZoneOptions.filter(({ value }) => !isTimeZone(value))).toEqual([]);
});
