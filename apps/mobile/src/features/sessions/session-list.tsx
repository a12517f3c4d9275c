import type { Session } from '@lectern/core/contract/sessions';
import { roomState } from '@lectern/core/rules/room';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/platform/clock';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { sessionTitle } from './labels';
import { MeetingLinkButton } from './meeting-link-button';
import { SessionRow, useSessionSummary } from './session-row';

const ROOM_CHECK_MS = 5000;

interface Props {
  sessions: Session[];
  /** The viewer is enrolled, or teaches the course. */
  mayJoin: boolean;
}

/** A course's sessions as its people see them. Join appears when a room opens. */
export function SessionList({ sessions, mayJoin }: Props): ReactNode {
  const now = useNow(ROOM_CHECK_MS);
  const [openedId, setOpenedId] = useState<string>();
  const opened = sessions.find(({ id }) => id === openedId);
  return (
    <Card>
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={hasMoreToShow(session) ? () => setOpenedId(session.id) : undefined}
          trailing={
            mayJoin && roomState(session, now) === 'open' && <JoinButton session={session} />
          }
        />
      ))}
      {opened && <SessionSheet session={opened} onClose={() => setOpenedId(undefined)} />}
    </Card>
  );
}

/** Leads to the room from the top of the page, since its row may be far down the syllabus. */
export function OpenRoomNotice({ sessions }: Pick<Props, 'sessions'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow(ROOM_CHECK_MS);
  const isOnline = useIsOnline();
  const session = sessions.findLast((each) => roomState(each, now) === 'open');
  if (!session || !isOnline) return null;
  return (
    <Notice
      icon="videocam-outline"
      message={t('sessions.roomOpen')}
      detail={sessionTitle(session)}
      onPress={() => enterRoom(session)}
    />
  );
}

function enterRoom({ id }: Session): void {
  router.push(`/sessions/${id}/room`);
}

/** A live session's link is reached through its room, which records the attendance. */
function directLink({ type, meetingUrl }: Session): string | null {
  return type === 'live' ? null : meetingUrl;
}

function hasMoreToShow(session: Session): boolean {
  return Boolean(session.notes ?? directLink(session));
}

function JoinButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      compact
      label={t('sessions.join')}
      accessibilityLabel={t('sessions.joinNamed', { title: sessionTitle(session) })}
      disabled={!useIsOnline()}
      onPress={() => enterRoom(session)}
    />
  );
}

function SessionSheet({ session, onClose }: { session: Session; onClose: () => void }): ReactNode {
  const link = directLink(session);
  return (
    <Sheet
      title={sessionTitle(session)}
      subtitle={useSessionSummary(session)}
      onClose={onClose}
      footer={link && <MeetingLinkButton url={link} />}
    >
      {session.notes && <Text selectable>{session.notes}</Text>}
    </Sheet>
  );
}
