import type { Sending, ServerMessage } from '@lectern/core/contract/live';
import { getRandomValues } from 'expo-crypto';
import { api, ApiError } from '@/platform/api';
import { reportCrash } from '@/platform/crash-reports';
import { onPageHide } from '@/platform/page';
import type { LocalFile } from '@/platform/uploads';
import type { Company, Devices, LiveRoom } from './live-room';
import { createLiveRoom } from './media';
import { openRoomSocket, type RoomSocket } from './socket';

export interface VisitState extends Company {
  status: 'connecting' | 'connected' | 'reconnecting' | 'out';
  /** Why the server put this device out. */
  refusal?: ApiError;
  classSize: number | null;
  /** Unknown until the user has answered. */
  allowed?: Devices;
  sending: Sending;
  wasMuted: boolean;
  hasCameraFailed: boolean;
}

/** One opening of a room on this device, over any number of reconnects. */
export interface Visit {
  id: string;
  room: LiveRoom;
  state: () => VisitState;
  watch: (listener: () => void) => () => void;
  /** Gives the function that leaves. */
  enter: () => () => void;
  setDevices: (devices: Partial<Devices>) => void;
  mute: (peerId: string) => void;
  startRecording: (onRecorded: (file: LocalFile) => void) => Promise<void>;
  stopRecording: () => void;
  reportFocus: (focusedSeconds: number) => Promise<void>;
}

const AT_THE_DOOR: VisitState = {
  status: 'connecting',
  selfId: '',
  peers: [],
  iceServers: [],
  classSize: null,
  sending: { microphone: false, camera: false, recording: false },
  wasMuted: false,
  hasCameraFailed: false,
};

export function createVisit(sessionId: string, teaches: boolean): Visit {
  const visitId = getRandomValues(new Uint32Array(2)).join('-');
  const listeners = new Set<() => void>();
  const room = createLiveRoom((to, signal) => socket?.send({ type: 'signal', to, signal }));
  let state = AT_THE_DOOR;
  let socket: RoomSocket | undefined;
  let stopRecorder: (() => void) | undefined;
  let stopWatchingPage: (() => void) | undefined;

  function update(changes: Partial<VisitState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function setSending(changes: Partial<Sending>): void {
    const sending = { ...state.sending, ...changes };
    room.setDevices(sending).catch(onCameraFailed);
    socket?.send({ type: 'sending', ...sending });
    update({
      sending,
      wasMuted: state.wasMuted && !sending.microphone,
      hasCameraFailed: state.hasCameraFailed && !sending.camera,
    });
  }

  function onCameraFailed(): void {
    if (state.sending.camera) setSending({ camera: false });
    update({ hasCameraFailed: true });
  }

  function stopRecording(): void {
    if (!stopRecorder) return;
    stopRecorder();
    stopRecorder = undefined;
    setSending({ recording: false });
  }

  async function startRecording(onRecorded: (file: LocalFile) => void): Promise<void> {
    if (!socket || !room.record || stopRecorder) return;
    try {
      const stop = await room.record((file) => {
        // A recorder stops by itself when its devices are unplugged.
        if (stopRecorder === stop) stopRecording();
        onRecorded(file);
      });
      stopRecorder = stop;
      setSending({ recording: true });
    } catch (error) {
      // With the camera off, recording begins by opening it.
      if (state.sending.camera) throw error;
      onCameraFailed();
    }
  }

  const sayGoodbye = (): void => socket?.send({ type: 'leave' });

  function leave(): void {
    stopWatchingPage?.();
    stopRecording();
    sayGoodbye();
    socket?.close();
    socket = undefined;
    room.close();
  }

  function onMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'welcome': {
        const { selfId, iceServers, classSize } = message;
        update({ status: 'connected', selfId, iceServers, classSize, peers: [] });
        return setSending({});
      }
      case 'peers':
        room.meet({ ...state, peers: message.peers });
        return update({ peers: message.peers });
      case 'signal':
        return room.receive(message.from, message.signal);
      case 'muted':
        setSending({ microphone: false });
        return update({ wasMuted: true });
      case 'out':
        leave();
        return update({ status: 'out', refusal: new ApiError(message.problem), peers: [] });
    }
  }

  function onDrop(): void {
    // Without the server, nobody would learn that someone has been put out.
    room.meet({ ...state, peers: [] });
    update({ status: 'reconnecting', peers: state.peers.filter(({ id }) => id === state.selfId) });
  }

  async function openDevices(): Promise<void> {
    const allowed = await room.open();
    update({ allowed });
    // Participants choose when to be seen and heard.
    setSending(teaches ? allowed : {});
  }

  return {
    id: visitId,
    room,
    state: () => state,
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enter() {
      const query = { sessionId, visitId, carriesMedia: String(room.carriesMedia) };
      socket = openRoomSocket(query, { onMessage, onDrop });
      stopWatchingPage = onPageHide(sayGoodbye);
      openDevices().catch(reportCrash);
      return leave;
    },
    setDevices: setSending,
    mute: (peerId) => socket?.send({ type: 'mute', peerId }),
    startRecording,
    stopRecording,
    /** The last count comes after the socket has closed, and leaves even if the line was down. */
    async reportFocus(focusedSeconds) {
      if (socket) socket.send({ type: 'focus', focusedSeconds });
      else await api.live.leave({ id: sessionId, visitId, focusedSeconds });
    },
  };
}
