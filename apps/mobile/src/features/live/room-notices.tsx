import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { serverUrl } from '@/platform/api/server';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { VisitState } from './visit';

interface Props {
  sessionId: string;
  state: VisitState;
  carriesMedia: boolean;
}

export function RoomNotices({ sessionId, state, carriesMedia }: Props): ReactNode {
  const { t } = useTranslation();
  const { recording, camera } = state.sending;
  // The phone's own browser, since one inside the app may be refused the camera.
  const browser = useAction(() => openURL(`${serverUrl}/sessions/${sessionId}/room`), {
    refresh: false,
  });
  return (
    <>
      {state.status === 'reconnecting' && (
        <Notice
          tone="warning"
          icon="sync-outline"
          message={t('live.reconnecting')}
          detail={t('live.reconnectingDetail')}
        />
      )}
      {(recording || state.peers.some((peer) => peer.recording)) && (
        <Notice
          tone="bad"
          icon="radio-button-on"
          message={t('live.recording.on')}
          detail={recording && !camera ? t('live.recording.holdsCamera') : undefined}
        />
      )}
      {state.hasCameraFailed && (
        <Notice
          tone="warning"
          icon="videocam-off-outline"
          message={t('live.cameraFailed')}
          detail={t('live.cameraFailedDetail')}
        />
      )}
      {state.wasMuted && (
        <Notice tone="note" icon="mic-off-outline" message={t('live.controls.mutedByTrainer')} />
      )}
      {!carriesMedia && (
        <Notice
          icon="videocam-off-outline"
          message={t('live.noMedia')}
          detail={t('live.noMediaDetail')}
        >
          <Button
            compact
            icon="open-outline"
            label={t('live.openInBrowser')}
            onPress={() => void browser.run()}
          />
        </Notice>
      )}
      {state.allowed?.microphone === false && (
        <Notice
          tone="note"
          icon="ear-outline"
          message={t('live.listenOnly')}
          detail={t('live.listenOnlyDetail')}
        />
      )}
    </>
  );
}
