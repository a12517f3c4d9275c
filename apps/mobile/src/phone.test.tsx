import { contract } from '@lectern/core/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Linking,
  Platform,
  View,
} from 'react-native';
import { signOut } from '@/platform/sign-in';
import { setConnected } from '@/testing/device';
import { serve } from '@/testing/fake-server';
import { press, type } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

const mina = makeMe('participant', 'Mina');

function announce(emitter, event, payload) {
  const calls = emitter.addEventListener.mock.calls.filter(([name]) => name === event);
  return act(async () => calls.forEach(([, listener]) => listener(payload)));
}

test('a network that came back while the app was in the background is noticed', async () => {
  await renderApp('/profile', mina);
  act(() => setConnected(false));
  setConnected(true, { unannounced: true });
  expect(screen.getByText('Offline')).toBeVisible();

  await announce(AppState, 'change', 'active');

  expect(screen.queryByText('Offline')).toBeNull();
});

test('a link that arrives after signing out is reached after signing in', async () => {
  serve(contract.accounts.login, { token: 'token', member: mina.member });
  const app = await renderApp('/profile', mina);
  await act(signOut);

  // The router's test library listens to no links, so its part is played here.
  await announce(Linking, 'url', { url: 'lectern://purchases' });
  act(() => router.navigate('/purchases'));
  await type('E-mail', 'mina@example.com');
  await type('Password', 'a long password');
  await press('Sign in');

  await waitFor(() => expect(app.pathname()).toBe('/purchases'));
});

test('a screen makes room for the keyboard, and takes all of it back', async () => {
  await renderApp('/sign-in');
  const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => page.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const keyboard = (change, screenY) =>
    act(async () => {
      for (const tense of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
        DeviceEventEmitter.emit(`keyboard${tense}${change}`, { endCoordinates: { screenY } });
      }
    });

  await keyboard('Show', 544);
  expect(page.children[0]).toHaveStyle({ paddingBottom: 300 });

  // Android reports the window's height without its status and navigation bars.
  await keyboard('Hide', 772);
  expect(page.children[0]).toHaveStyle({ paddingBottom: 0 });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('leads from a linked screen into the app, and closes it only from Home', async () => {
      const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      const app = await renderApp('/join', mina);

      await pressBack();
      expect(app.pathname()).toBe('/');
      expect(exit).not.toHaveBeenCalled();

      await pressBack();
      expect(exit).toHaveBeenCalled();
    });

    test('asks before what was typed is lost', async () => {
      const app = await renderApp('/courses', makeMe('trainer'));
      await press('New course');
      fireEvent.changeText(await screen.findByLabelText('Title'), 'Pottery');

      await pressBack();
      await press('Keep editing');
      expect(screen.getByDisplayValue('Pottery')).toBeVisible();

      await pressBack();
      await press('Discard');
      await waitFor(() => expect(app.pathname()).toBe('/courses'));
    });
  });
}
