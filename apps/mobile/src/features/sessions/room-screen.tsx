import type { Session } from '@lectern/core/contract/sessions';
import { isStaff } from '@lectern/core/contract/route';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, errorText } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { useMe } from '@/platform/sign-in';
import { useActionOnOpen } from '@/platform/use-action-on-open';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { HeroCard } from '@/ui/hero-card';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Markdown } from '@/ui/markdown';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { sessionDetail, sessionTitle } from './labels';
import { MeetingLinkButton } from './meeting-link-button';

export function RoomScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { result: session, error, again } = useActionOnOpen(() => api.sessions.join({ id }));
  if (session) return <Room session={session} courseTitle={session.courseTitle} />;

  return (
    <Screen title={t('sessions.room.title')} back="/" width="narrow">
      {!isOnline && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('sessions.room.offline')}
          message={t('sessions.room.offlineMessage')}
        />
      )}
      {isOnline &&
        (error ? (
          <ErrorState
            title={t('sessions.room.refused')}
            message={errorText(error)}
            onRetry={again}
          />
        ) : (
          <LoadingState />
        ))}
    </Screen>
  );
}

function Room({ session, courseTitle }: { session: Session; courseTitle: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const teaches = isStaff(useMe().member.role);
  const { meetingUrl, notes } = session;
  const leave = (): void => router.dismissTo(`/courses/${session.courseId}`);
  const withoutLink = teaches ? t('sessions.room.noLinkForStaff') : t('sessions.room.noLink');

  return (
    <Screen
      title={t('sessions.room.title')}
      subtitle={courseTitle}
      back={leave}
      width="narrow"
      footer={
        <Button
          variant="danger"
          icon="exit-outline"
          label={t('sessions.room.leave')}
          onPress={leave}
        />
      }
    >
      <Stack>
        <HeroCard eyebrow={sessionDetail(session, format)} title={sessionTitle(session)}>
          {meetingUrl && <MeetingLinkButton onHero url={meetingUrl} />}
        </HeroCard>
        <Notice
          icon="videocam-off-outline"
          message={t('sessions.room.noMedia')}
          detail={meetingUrl ? t('sessions.room.useLink') : withoutLink}
        />
        {!teaches && <Notice tone="good" message={t('sessions.room.present')} />}
      </Stack>
      {notes && (
        <Section title={t('sessions.room.notes')}>
          <Markdown text={notes} />
        </Section>
      )}
    </Screen>
  );
}
