import type { Session } from '@lectern/core/contract/sessions';
import { roomState } from '@lectern/core/rules/room';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/platform/clock';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { sessionTitle } from './labels';

export const ROOM_CHECK_MS = 5000;

function enterRoom({ id }: Session): void {
  router.push(`/sessions/${id}/room`);
}

export function JoinButton(props: { session: Session; compact?: boolean }): ReactNode {
  const { session, compact } = props;
  const { t } = useTranslation();
  return (
    <Button
      compact={compact}
      label={t('sessions.join')}
      accessibilityLabel={t('sessions.joinNamed', { title: sessionTitle(session) })}
      disabled={!useIsOnline()}
      onPress={() => enterRoom(session)}
    />
  );
}

/** Leads to the room from the top of the page, since its row may be far down the syllabus. */
export function OpenRoomNotice({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(ROOM_CHECK_MS);
  const isOnline = useIsOnline();
  const session = sessions.findLast((each) => roomState(each, now) === 'open');
  if (!session) return null;
  if (!isOnline)
    return (
      <Notice
        icon="videocam-outline"
        message={t('sessions.joinOffline')}
        detail={sessionTitle(session)}
      />
    );
  return (
    <Notice
      icon="videocam-outline"
      message={t('sessions.roomOpen')}
      detail={sessionTitle(session)}
      onPress={() => enterRoom(session)}
    />
  );
}
