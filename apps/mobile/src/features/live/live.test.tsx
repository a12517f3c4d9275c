import { contract } from '@lectern/core/contract';
import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { makeSession } from '@/testing/courses';
import { problem, serve } from '@/testing/fake-server';
import { press, waitSeconds } from '@/testing/gestures';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));

const selfId = '11111111-1111-4111-8111-111111111111';
let sockets = [];

globalThis.WebSocket = class {
  static OPEN = 1;
  readyState = 1;
  sent = [];
  constructor(url, _protocols, options) {
    Object.assign(this, { url, options });
    sockets.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {}
};

function hear(message) {
  act(() => sockets.at(-1).onmessage({ data: JSON.stringify(message) }));
}

async function enter(role, { refused = '', classSize = null } = {}) {
  sockets = [];
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: refused !== 'camera' });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: refused !== 'microphone' });
  serve(contract.sessions.join, { ...makeSession(), courseTitle: 'Data Analysis' });
  await renderApp('/sessions/rows/room', makeMe(role));
  await screen.findByText('The app carries no sound or picture');
  hear({ type: 'welcome', selfId, iceServers: [], classSize });
  const devices = { microphone: false, camera: false, recording: false, carriesMedia: false };
  hear({ type: 'peers', peers: [{ ...devices, id: selfId, name: 'Mina', teaches: false }] });
}

test('a participant sees their own camera, is told of focus, and is offered the browser', async () => {
  const leavings = serve(contract.live.leave);
  await enter('participant');
  expect(sockets[0].options.headers.Authorization).toMatch(/^Bearer /);
  expect(await screen.findByText('This course measures screen activity')).toBeVisible();

  await press('Turn camera on');
  expect(screen.getByTestId('own-camera')).toBeVisible();
  await press('Open in browser');
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/\/sessions\/rows\/room$/));
  await waitSeconds(10);
  expect(sockets[0].sent.at(-1)).toMatchObject({ type: 'focus' });

  hear({ type: 'out', problem: problem('lesson_ended').document });
  expect(screen.getByText('The lesson is over')).toBeVisible();
  await waitSeconds(60);
  expect([sockets.length, leavings.length]).toEqual([1, 1]);
});

test('opening another screen over the room leaves it', async () => {
  const leavings = serve(contract.live.leave);
  await enter('participant');
  act(() => router.push('/profile'));
  await waitSeconds(30);
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'leave' });
  expect([sockets.length, leavings.length]).toEqual([1, 1]);
});

test.each(['camera', 'microphone'])('a refused %s means listening only', async (refused) => {
  await enter('participant', { refused });
  expect(screen.getByText('You are listening only')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Unmute' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Turn camera on' })).toBeDisabled();
});

test('a drop reconnects ever more slowly', async () => {
  await enter('participant');

  for (const seconds of [1, 2, 4]) {
    const earlier = sockets.length;
    act(() => sockets.at(-1).onclose());
    await waitSeconds(seconds * 0.49);
    expect(sockets).toHaveLength(earlier);
    await waitSeconds(seconds * 0.52);
    expect(sockets).toHaveLength(earlier + 1);
  }
  expect(screen.getByText('Reconnecting')).toBeVisible();
  expect(sockets.at(-1).url).toBe(sockets[0].url);
  hear({ type: 'welcome', selfId, iceServers: [], classSize: null });
  expect(screen.queryByText('Reconnecting')).toBeNull();
});

test('a trainer is told that the phone cannot record, and that the class is large', async () => {
  await enter('trainer', { classSize: 24 });
  expect(screen.getByText('This device cannot record the lesson')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Attach a recording' })).toBeVisible();
  expect(screen.getByText('This course has 24 participants')).toBeVisible();

  // Another trainer has recorded since this one came in.
  serve(contract.sessions.get, { ...makeSession(), recordingAssetId: selfId });
  await press('Attach a recording');
  expect(await screen.findByText('Replace the recording?')).toBeOnTheScreen();
});
