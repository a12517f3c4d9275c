import type { Peer } from '@lectern/core/contract/live';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText, hasCode } from '@/platform/api';
import { useForegroundSeconds } from '@/platform/foreground';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Columns, Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { FocusNotice } from './focus-notice';
import { PeopleList } from './people-list';
import { RoomFrame, type JoinedSession } from './room-frame';
import { RoomNotices } from './room-notices';
import { TrainerPanel } from './trainer-panel';
import { VideoGrid } from './video-grid';
import { createVisit, type Visit, type VisitState } from './visit';

interface Props {
  session: JoinedSession;
  teaches: boolean;
  onRejoin: () => void;
}

/** Trainers first. One's own devices show as they are here, without waiting for the server. */
function inOrder({ peers, selfId, sending }: VisitState): Peer[] {
  return peers
    .map((peer) => (peer.id === selfId ? { ...peer, ...sending } : peer))
    .sort((one, other) => Number(other.teaches) - Number(one.teaches));
}

export function Lesson({ session, teaches, onRejoin }: Props): ReactNode {
  const { t } = useTranslation();
  const [visit] = useState(() => createVisit(session.id, teaches));
  const state = useSyncExternalStore(visit.watch, visit.state);
  const { status, selfId, refusal } = state;
  useEffect(() => visit.enter(), [visit]);
  useForegroundSeconds({
    subject: visit.id,
    enabled: !teaches && selfId !== '' && status !== 'out',
    reportedSeconds: 0,
    report: visit.reportFocus,
  });

  const trainerPanel = teaches && <TrainerPanel session={session} visit={visit} state={state} />;
  if (status === 'out') {
    const hasEnded = hasCode(refusal, 'lesson_ended');
    return (
      <RoomFrame session={session}>
        <EmptyState
          icon="videocam-off-outline"
          title={t(hasEnded ? 'live.ended' : 'live.over')}
          message={errorText(refusal)}
          action={hasEnded ? undefined : { label: t('live.rejoin'), onPress: onRejoin }}
        />
        {trainerPanel}
      </RoomFrame>
    );
  }

  const peers = inOrder(state);
  const { room } = visit;
  return (
    <RoomFrame session={session} width="wide" controls={<Controls visit={visit} state={state} />}>
      <Columns weights={[2, 1]}>
        <Stack>
          {!teaches && <FocusNotice courseId={session.courseId} />}
          <RoomNotices sessionId={session.id} state={state} carriesMedia={room.carriesMedia} />
          {status === 'connecting' && <LoadingState />}
          <VideoGrid room={room} peers={peers} selfId={selfId} />
        </Stack>
        <Stack gap="xl">
          {trainerPanel || <Notice tone="good" message={t('live.present')} />}
          {status === 'connected' && (
            <PeopleList peers={peers} selfId={selfId} onMute={teaches ? visit.mute : undefined} />
          )}
        </Stack>
      </Columns>
    </RoomFrame>
  );
}

function Controls({ visit, state }: { visit: Visit; state: VisitState }): ReactNode {
  const { t } = useTranslation();
  const { microphone, camera } = state.sending;
  return (
    <>
      <IconButton
        icon={microphone ? 'mic-outline' : 'mic-off-outline'}
        tone={microphone ? 'default' : 'bad'}
        label={t(microphone ? 'live.controls.mute' : 'live.controls.unmute')}
        disabled={!state.allowed?.microphone}
        onPress={() => visit.setDevices({ microphone: !microphone })}
      />
      <IconButton
        icon={camera ? 'videocam-outline' : 'videocam-off-outline'}
        tone={camera ? 'default' : 'bad'}
        label={t(camera ? 'live.controls.cameraOff' : 'live.controls.cameraOn')}
        disabled={!state.allowed?.camera}
        onPress={() => visit.setDevices({ camera: !camera })}
      />
    </>
  );
}
