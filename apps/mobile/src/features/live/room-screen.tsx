import { isStaff } from '@lectern/core/contract/route';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionDetail } from '@/features/sessions/labels';
import { MeetingLinkButton } from '@/features/sessions/meeting-link-button';
import { api, errorText } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { lazyCode, LazyView } from '@/platform/lazy-code';
import { useIsOnline } from '@/platform/network';
import { useMe } from '@/platform/sign-in';
import { useActionOnOpen } from '@/platform/use-action-on-open';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { HeroCard } from '@/ui/hero-card';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { RoomFrame } from './room-frame';

const lessonCode = lazyCode(() => import('./lesson'));

export function RoomScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const isInSight = useIsFocused();
  const teaches = isStaff(useMe().member.role);
  const { result: session, error, again } = useActionOnOpen(() => api.sessions.join({ id }));

  if (session?.meetingUrl) {
    return (
      <RoomFrame session={session}>
        <Stack>
          <HeroCard eyebrow={sessionDetail(session, format)} title={t('live.useLink')}>
            <MeetingLinkButton onHero url={session.meetingUrl} />
          </HeroCard>
          {!teaches && <Notice tone="good" message={t('live.present')} />}
        </Stack>
      </RoomFrame>
    );
  }
  if (session) {
    // A screen that another has covered stays mounted, and would keep the microphone open.
    if (!isInSight) return null;
    return (
      <LazyView
        code={lessonCode}
        frame={(message) => <RoomFrame session={session}>{message}</RoomFrame>}
      >
        {({ Lesson }) => <Lesson session={session} teaches={teaches} onRejoin={again} />}
      </LazyView>
    );
  }

  return (
    <Screen title={t('live.title')} back="/" width="narrow">
      {!isOnline && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('live.offline')}
          message={t('live.offlineMessage')}
        />
      )}
      {isOnline &&
        (error ? (
          <ErrorState title={t('live.refused')} message={errorText(error)} onRetry={again} />
        ) : (
          <LoadingState />
        ))}
    </Screen>
  );
}
