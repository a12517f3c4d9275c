import {
  HEARTBEAT_MS,
  serverMessage,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@lectern/core/contract/live';
import { AppState } from 'react-native';
import { callerHeaders, currentCaller } from '@/platform/api/caller';
import { serverUrl, usesCookie } from '@/platform/api/server';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** React Native's takes headers, which the browser's types do not know. */
type PhoneSocket = new (url: string, protocols: null, options: { headers: object }) => WebSocket;

export interface RoomSocket {
  /** While the line is down, a message is dropped. */
  send: (message: ClientMessage) => void;
  close: () => void;
}

interface Listeners {
  onMessage: (message: ServerMessage) => void;
  onDrop: () => void;
}

/** Stays connected until it is closed, waiting longer after each failure. */
export function openRoomSocket(
  query: Record<string, string>,
  { onMessage, onDrop }: Listeners,
): RoomSocket {
  const caller = currentCaller();
  const search = new URLSearchParams({ ...query, memberId: caller.memberId ?? '' }).toString();
  const url = `${serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}?${search}`;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function wait(delayMs: number, act: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(act, delayMs);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
    socket = undefined;
  }

  function retry(): void {
    hangUp();
    onDrop();
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    failures += 1;
    // Spread out, so that a class does not come back all at once.
    wait(delayMs * (0.5 + Math.random() / 2), connect);
  }

  function connect(): void {
    socket = usesCookie
      ? new WebSocket(url)
      : new (WebSocket as unknown as PhoneSocket)(url, null, { headers: callerHeaders(caller) });
    wait(SILENCE_MS, retry);
    socket.onclose = retry;
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      wait(SILENCE_MS, retry);
      // A newer server may send messages that this build does not know.
      const message = serverMessage.safeParse(JSON.parse(data)).data;
      if (message?.type === 'heartbeat') failures = 0;
      if (message) onMessage(message);
    };
  }

  connect();
  const changes = AppState.addEventListener('change', (state) => {
    if (state === 'active' && !socket) connect();
  });

  return {
    send(message) {
      if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
    },
    close() {
      changes.remove();
      hangUp();
    },
  };
}
