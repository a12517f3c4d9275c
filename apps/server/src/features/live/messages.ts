import { clientMessage, type ClientMessage } from '@lectern/core/contract/live';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { recordFocus } from './presence.ts';
import {
  changeRoomFrom,
  inRoom,
  isSeated,
  leaveRoom,
  post,
  setSending,
  type Seat,
} from './seats.ts';

type Focus = Extract<ClientMessage, { type: 'focus' }>;

function readMessage(text: string): ClientMessage {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    throw new Problem('invalid_input');
  }
}

async function takeFocus(context: Context, sender: Seat, message: Focus): Promise<void> {
  const { sessionId = sender.sessionId, focusedSeconds } = message;
  if (sessionId !== sender.sessionId) throw new Problem('invalid_input');
  if (sender.teaches || !(await isSeated(context, sender))) return;
  await recordFocus(context, sender, focusedSeconds);
}

async function act(
  context: Context,
  sender: Seat,
  message: Exclude<ClientMessage, Focus>,
): Promise<void> {
  const { id, sessionId, teaches } = sender;
  switch (message.type) {
    case 'sending': {
      const { microphone, camera, recording } = message;
      if (recording && !teaches) throw new Problem('not_allowed');
      return setSending(context, inRoom(sessionId, id), { microphone, camera, recording });
    }
    case 'signal': {
      const { to, signal } = message;
      return post(context, inRoom(sessionId, to), { type: 'signal', from: id, signal });
    }
    case 'mute': {
      if (!teaches) throw new Problem('not_allowed');
      const speaker = inRoom(sessionId, message.peerId);
      await setSending(context, speaker, { microphone: false });
      return post(context, speaker, { type: 'muted' });
    }
    case 'leave':
      return leaveRoom(context, sender);
  }
}

export async function handleMessage(context: Context, sender: Seat, text: string): Promise<void> {
  const message = readMessage(text);
  // The commonest message, and nobody else hears of it.
  if (message.type === 'focus') return takeFocus(context, sender, message);
  return changeRoomFrom(context, sender, (inside) => act(inside, sender, message));
}
