import type { Peer } from '@lectern/core/contract/live';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';

interface Props {
  stream: MediaStream;
  peer: Peer;
  isSelf: boolean;
}

/** Sound has an element of its own, as a video stays silent until its first frame comes. */
export function StreamView({ stream, peer, isSelf }: Props): ReactNode {
  const { t } = useTranslation();
  const video = useRef<HTMLVideoElement>(null);
  const audio = useRef<HTMLAudioElement>(null);
  const [isHeldBack, setHeldBack] = useState(false);

  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
    if (audio.current) audio.current.srcObject = stream;
  }, [stream, peer.camera, peer.microphone]);

  /** A browser may play no sound until the page has been pressed. */
  function play(): void {
    audio.current?.play().then(
      () => setHeldBack(false),
      (error: Error) => setHeldBack(error.name === 'NotAllowedError'),
    );
  }

  const isHeard = peer.microphone && !isSelf;
  return (
    <>
      {peer.camera && (
        <video
          ref={video}
          aria-label={t('live.people.pictureOf', { name: peer.name })}
          autoPlay
          muted
          playsInline
          style={isSelf ? { ...fill, transform: 'scaleX(-1)' } : fill}
        />
      )}
      {isHeard && <audio ref={audio} onLoadedMetadata={play} />}
      {isHeard && isHeldBack && (
        <Button compact label={t('live.controls.playSound')} onPress={play} style={styles.over} />
      )}
    </>
  );
}

const fill: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const styles = StyleSheet.create({ over: { position: 'absolute' } });
