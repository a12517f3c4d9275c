import type { IceServer, Signal } from '@lectern/core/contract/live';
import { reportCrash } from '@/platform/crash-reports';
import type { SendSignal } from '../live-room';

/** A browser uploads this much to each other browser. */
const MAX_PICTURE_BITS_PER_SECOND = 300_000;

/** The connection to one other browser. */
export interface Link {
  selfId: string;
  stream: MediaStream;
  sendOwnTracks: () => void;
  receive: (signal: Signal) => void;
  close: () => void;
}

interface Ends {
  selfId: string;
  peerId: string;
  own: MediaStream;
  iceServers: IceServer[];
  sendSignal: SendSignal;
}

export function createLink({ selfId, peerId, own, iceServers, sendSignal }: Ends): Link {
  const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  const stream = new MediaStream();
  // Only one end ever offers, so offers cannot cross.
  const offers = selfId < peerId;
  let steps = Promise.resolve();

  function enqueue(step: () => Promise<void>): void {
    steps = steps.then(step).catch((error: unknown) => {
      if (connection.signalingState !== 'closed') reportCrash(error);
    });
  }

  /** Both kinds are agreed from the start, so a device allowed later needs no new offer. */
  async function sendOwnTracks(): Promise<void> {
    for (const transceiver of connection.getTransceivers()) {
      const { kind } = transceiver.receiver.track;
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(own.getTracks().find((t) => t.kind === kind) ?? null);
    }
  }

  async function describe(type: 'offer' | 'answer'): Promise<void> {
    await sendOwnTracks();
    await connection.setLocalDescription();
    sendSignal(peerId, { type, sdp: connection.localDescription?.sdp ?? '' });
  }

  async function limitPicture(): Promise<void> {
    const video = connection.getTransceivers().find((each) => each.receiver.track.kind === 'video');
    if (!video) return;
    const parameters = video.sender.getParameters();
    for (const encoding of parameters.encodings) encoding.maxBitrate = MAX_PICTURE_BITS_PER_SECOND;
    await video.sender.setParameters(parameters);
  }

  async function receive(signal: Signal): Promise<void> {
    if (signal.type === 'candidate') return connection.addIceCandidate(signal);
    await connection.setRemoteDescription(signal);
    if (signal.type === 'offer') await describe('answer');
  }

  connection.ontrack = ({ track }) => stream.addTrack(track);
  connection.onicecandidate = ({ candidate: found }) => {
    if (!found) return;
    sendSignal(peerId, { type: 'candidate', candidate: found.candidate, sdpMid: found.sdpMid });
  };
  connection.onconnectionstatechange = () => {
    if (connection.connectionState === 'connected') enqueue(limitPicture);
    if (connection.connectionState === 'failed' && offers) connection.restartIce();
  };
  if (offers) {
    connection.onnegotiationneeded = () => enqueue(() => describe('offer'));
    connection.addTransceiver('audio');
    connection.addTransceiver('video');
  }

  return {
    selfId,
    stream,
    sendOwnTracks: () => enqueue(sendOwnTracks),
    receive: (signal) => enqueue(() => receive(signal)),
    close: () => connection.close(),
  };
}
