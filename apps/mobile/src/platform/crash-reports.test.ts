import { startCrashReports } from './crash-reports';

const mockInit = jest.fn();
const mockLoaded = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('@sentry/react-native', () => {
  mockLoaded();
  return { init: mockInit };
});

afterAll(() => delete process.env.EXPO_PUBLIC_SENTRY_DSN);

test('Sentry is loaded only with a DSN, and gets the release but no personal data', async () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';
  await startCrashReports();
  expect(mockLoaded).not.toHaveBeenCalled();

  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.example/1';
  await startCrashReports();

  const [options] = mockInit.mock.lastCall;
  expect(options).toMatchObject({ dsn: 'https://key@sentry.example/1', release: 'lectern@1.2.3' });
  const event = { message: 'Boom', user: { id: 'ada' }, request: { url: '/register?code=X' } };
  expect(options.beforeSend(event)).toEqual({ message: 'Boom' });
});
