import { clientMessage, type ClientMessage } from '@lectern/core/contract/live';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { recordFocus } from './presence.ts';
import { announcePeers, leaveRoom, occupantsOf, send, type Occupant } from './rooms.ts';

function readMessage(text: string): ClientMessage {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    throw new Problem('invalid_input');
  }
}

export async function handleMessage(
  context: Context,
  sender: Occupant,
  text: string,
): Promise<void> {
  const { sessionId, peer } = sender;
  const occupants = occupantsOf(sessionId);
  if (!occupants.includes(sender)) return;
  const message = readMessage(text);
  // Whoever a message is for may just have left.
  const find = (peerId: string) => occupants.find((each) => each.peer.id === peerId);

  switch (message.type) {
    case 'sending': {
      const { microphone, camera, recording } = message;
      if (recording && !peer.teaches) throw new Problem('not_allowed');
      sender.peer = { ...peer, microphone, camera, recording };
      return announcePeers(sessionId);
    }
    case 'signal': {
      const receiver = find(message.to);
      if (!receiver) return;
      return send(receiver.socket, { type: 'signal', from: peer.id, signal: message.signal });
    }
    case 'mute': {
      if (!peer.teaches) throw new Problem('not_allowed');
      const speaker = find(message.peerId);
      if (!speaker) return;
      speaker.peer = { ...speaker.peer, microphone: false };
      send(speaker.socket, { type: 'muted' });
      return announcePeers(sessionId);
    }
    case 'focus':
      if (message.sessionId && message.sessionId !== sessionId) throw new Problem('invalid_input');
      return peer.teaches ? undefined : recordFocus(context, sender, message.focusedSeconds);
    case 'leave':
      return leaveRoom(context, sender);
  }
}
