import { assetUrl } from '@lectern/core/contract/assets';
import type { Material } from '@lectern/core/contract/materials';
import type { Session } from '@lectern/core/contract/sessions';
import { roomState } from '@lectern/core/rules/room';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinButton, ROOM_CHECK_MS } from '@/features/sessions/join-button';
import { sessionIcons, sessionTypeLabel } from '@/features/sessions/labels';
import { MeetingLinkButton } from '@/features/sessions/meeting-link-button';
import { RegisterButton } from '@/features/sessions/register-button';
import { assetSource } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Fact } from '@/ui/fact';
import { Markdown } from '@/ui/markdown';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { EntryRow } from './entry-row';
import { LinkedContent } from './linked-content';
import { TrackedVideo } from './tracked-video';
import { useOpenedOnSight } from './use-record-opening';
import type { Viewing } from './viewing';

interface Props {
  viewing: Viewing;
  session: Session;
  attached: Material[];
  mayJoin: boolean;
}

export function SessionContent({ viewing, session, attached, mayJoin }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, cancelReason, notes, videoUrl } = session;
  useOpenedOnSight(viewing.onOpen, videoUrl === null);
  return (
    <>
      {status === 'cancelled' && (
        <Notice
          tone="bad"
          message={t('progress.viewer.cancelled')}
          detail={cancelReason ?? undefined}
        />
      )}
      <Recording viewing={viewing} session={session} />
      <TimeAndPlace session={session} mayJoin={mayJoin && status !== 'cancelled'} />
      {notes && (
        <Section title={t('progress.viewer.notes')}>
          <Markdown text={notes} />
        </Section>
      )}
      {attached.length > 0 && (
        <Section title={t('progress.viewer.materials')}>
          <Card>
            {attached.map((item) => (
              <EntryRow
                key={item.id}
                entry={{ kind: 'material', item }}
                navigate={router.replace}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function Recording({ viewing, session }: Pick<Props, 'viewing' | 'session'>): ReactNode {
  const { t } = useTranslation();
  const { type, recordingAssetId: assetId, videoUrl } = session;
  if (assetId) {
    return (
      <TrackedVideo viewing={viewing} sourceId={assetId} source={assetSource(assetUrl(assetId))} />
    );
  }
  if (videoUrl) return <LinkedContent viewing={viewing} url={videoUrl} />;
  return (
    type === 'archive' && (
      <EmptyState icon="film-outline" title={t('progress.viewer.noRecording')} />
    )
  );
}

function TimeAndPlace({ session, mayJoin }: Pick<Props, 'session' | 'mayJoin'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const format = useFormat();
  const room = roomState(session, useNow(ROOM_CHECK_MS));
  const { type, startsAt, durationMin, location, meetingUrl } = session;
  const length = t('sessions.minutes', { count: durationMin });
  return (
    <Card>
      <Fact icon="calendar-outline" text={startsAt && format.dateTime(startsAt)} />
      <Fact
        icon={type === 'inPerson' ? 'people-outline' : sessionIcons[type]}
        text={`${sessionTypeLabel(type)} · ${length}`}
      />
      <Fact icon="location-outline" text={location} />
      {mayJoin && room === 'early' && (
        <Text variant="detail">{t('progress.viewer.roomOpensSoon')}</Text>
      )}
      {mayJoin && room === 'open' && !isOnline && (
        <Text variant="detail">{t('sessions.joinOffline')}</Text>
      )}
      {mayJoin && room === 'open' && <JoinButton session={session} />}
      {/* A live session's link is reached through its room, which records the attendance. */}
      {mayJoin && type !== 'live' && meetingUrl && <MeetingLinkButton url={meetingUrl} />}
      {mayJoin && <RegisterButton session={session} />}
    </Card>
  );
}
