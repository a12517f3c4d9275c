import type { Page } from '@playwright/test';

declare global {
  interface Window {
    connections: RTCPeerConnection[];
    cameras: MediaStreamTrack[];
  }
}

/**
 * Allows the made-up camera and microphone, with which Chromium also announces no mDNS names.
 * The page's connections are kept for `received`, and learn of no address but the loopback's.
 */
export async function allowDevicesOnLoopback(page: Page): Promise<void> {
  await page.context().grantPermissions(['camera', 'microphone']);
  await page.addInitScript(() => {
    window.cameras = [];
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.cameras.push(...stream.getVideoTracks());
      return stream;
    };
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.connections.push(this);
      }
      override async addIceCandidate(found?: RTCIceCandidateInit | null) {
        if (found?.candidate?.includes(' 127.0.0.1 ')) await super.addIceCandidate(found);
      }
      override setRemoteDescription({ type, sdp }: RTCSessionDescriptionInit) {
        return super.setRemoteDescription({ type, sdp: sdp?.replace(/^a=candidate.*\r\n/gm, '') });
      }
    };
  });
}

export function openCameras(page: Page): Promise<number> {
  return page.evaluate(
    () => window.cameras.filter(({ readyState }) => readyState === 'live').length,
  );
}

/** Totals over the page's open connections. */
export function received(page: Page): Promise<{ frames: number; energy: number; bytes: number }> {
  return page.evaluate(async () => {
    const totals = { frames: 0, energy: 0, bytes: 0 };
    for (const connection of window.connections) {
      (await connection.getStats()).forEach((stats: RTCInboundRtpStreamStats) => {
        if (stats.type !== 'inbound-rtp') return;
        totals.frames += stats.framesDecoded ?? 0;
        totals.energy += stats.totalAudioEnergy ?? 0;
        totals.bytes += stats.bytesReceived ?? 0;
      });
    }
    return totals;
  });
}
