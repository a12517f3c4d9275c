import { reportCrash } from '@/platform/crash-reports';
import type { LocalFile } from '@/platform/uploads';
import { createLink, type Link } from './browser/link';
import { createOwnDevices } from './browser/own-devices';
import { recordStream } from './browser/recorder';
import { StreamView } from './browser/stream-view';
import type { LiveRoom, SendSignal } from './live-room';

/** Direct WebRTC: one connection to each other browser in the room. */
export function createLiveRoom(sendSignal: SendSignal): LiveRoom {
  const links = new Map<string, Link>();
  const devices = createOwnDevices(() => links.forEach((link) => link.sendOwnTracks()));
  const own = devices.stream;

  async function record(onRecorded: (file: LocalFile) => void): Promise<() => void> {
    const letGo = (): void => void devices.holdCamera(false).catch(reportCrash);
    try {
      await devices.holdCamera(true);
      const stop = recordStream(own, onRecorded);
      return () => {
        stop();
        letGo();
      };
    } catch (error) {
      letGo();
      throw error;
    }
  }

  return {
    carriesMedia: true,
    open: devices.ask,
    setDevices: devices.set,
    record: 'MediaRecorder' in window ? record : undefined,

    close() {
      devices.close();
      links.forEach((link) => link.close());
      links.clear();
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
  };
}
