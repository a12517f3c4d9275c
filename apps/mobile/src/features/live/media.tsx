import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { LiveRoom, SendSignal } from './live-room';

const nothing = (): void => undefined;

/** The local version: a preview of one's own camera, and nothing sent or received. */
export function createLiveRoom(_sendSignal: SendSignal): LiveRoom {
  return {
    carriesMedia: false,
    async open() {
      const camera = await Camera.requestCameraPermissionsAsync();
      const microphone = await Camera.requestMicrophonePermissionsAsync();
      const granted = camera.granted && microphone.granted;
      return { camera: granted, microphone: granted };
    },
    pictureOf: (peer, isSelf) =>
      isSelf &&
      peer.camera && (
        <CameraView testID="own-camera" facing="front" style={StyleSheet.absoluteFill} />
      ),
    setDevices: () => Promise.resolve(),
    meet: nothing,
    receive: nothing,
    close: nothing,
  };
}
