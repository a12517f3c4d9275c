import { createLink, type Link } from './browser/link';
import { recordStream } from './browser/recorder';
import { StreamView } from './browser/stream-view';
import type { LiveRoom, SendSignal } from './live-room';

const PICTURE = { width: 640, height: 360, frameRate: 15 };

/** Gives no tracks after a refusal, or on a page without https, which has no devices. */
async function askForTracks(): Promise<MediaStreamTrack[]> {
  for (const video of [PICTURE, false]) {
    try {
      return (await navigator.mediaDevices.getUserMedia({ audio: true, video })).getTracks();
    } catch (error) {
      // Anything else may be a camera that is missing or busy, which leaves the microphone.
      if (error instanceof DOMException && error.name === 'NotAllowedError') break;
    }
  }
  return [];
}

/** Direct WebRTC: one connection to each other browser in the room. */
export function createLiveRoom(sendSignal: SendSignal): LiveRoom {
  const own = new MediaStream();
  const links = new Map<string, Link>();
  let isClosed = false;

  function close(): void {
    isClosed = true;
    own.getTracks().forEach((track) => track.stop());
    links.forEach((link) => link.close());
    links.clear();
  }

  return {
    carriesMedia: true,
    close,

    async open() {
      for (const track of await askForTracks()) {
        track.enabled = false;
        own.addTrack(track);
      }
      // The browser's question may have outlasted the visit.
      if (isClosed) close();
      links.forEach((link) => link.sendOwnTracks());
      return {
        microphone: own.getAudioTracks().length > 0,
        camera: own.getVideoTracks().length > 0,
      };
    },

    setDevices({ microphone, camera }) {
      for (const track of own.getTracks()) {
        track.enabled = track.kind === 'audio' ? microphone : camera;
      }
    },

    meet({ selfId, peers, iceServers }) {
      const others = peers.filter((peer) => peer.carriesMedia && peer.id !== selfId);
      for (const [id, link] of links) {
        if (link.selfId === selfId && others.some((peer) => peer.id === id)) continue;
        link.close();
        links.delete(id);
      }
      for (const { id } of others.filter((peer) => !links.has(peer.id))) {
        links.set(id, createLink({ selfId, peerId: id, own, iceServers, sendSignal }));
      }
    },

    receive: (from, signal) => links.get(from)?.receive(signal),

    pictureOf(peer, isSelf) {
      const stream = isSelf ? own : links.get(peer.id)?.stream;
      return stream && <StreamView stream={stream} peer={peer} isSelf={isSelf} />;
    },

    record: 'MediaRecorder' in window ? (onRecorded) => recordStream(own, onRecorded) : undefined,
  };
}
