import type { IceServer, Peer, Sending, Signal } from '@lectern/core/contract/live';
import type { ReactNode } from 'react';
import type { LocalFile } from '@/platform/uploads';

export type Devices = Pick<Sending, 'microphone' | 'camera'>;
export type SendSignal = (to: string, signal: Signal) => void;

export interface Company {
  selfId: string;
  peers: Peer[];
  iceServers: IceServer[];
}

/** Carries a lesson's sound and picture. `media.tsx` has a version for each platform. */
export interface LiveRoom {
  carriesMedia: boolean;
  /** Asks for the microphone and the camera, and gives which of them may be used. */
  open: () => Promise<Devices>;
  /** Fails if the camera cannot be opened. */
  setDevices: (on: Devices) => Promise<void>;
  /** Connects to those who have come, and lets go of those who have gone. */
  meet: (company: Company) => void;
  receive: (from: string, signal: Signal) => void;
  pictureOf: (peer: Peer, isSelf: boolean) => ReactNode;
  /** Records this device's own picture and sound, and gives the function that stops. */
  record?: (onRecorded: (file: LocalFile) => void) => Promise<() => void>;
  close: () => void;
}
