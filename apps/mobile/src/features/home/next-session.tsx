import type { UpcomingSession } from '@lectern/core/contract/home';
import { roomState } from '@lectern/core/rules/room';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionIcons, sessionTitle, sessionTypeLabel } from '@/features/sessions/labels';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

export function NextSession({ session, now }: { session: UpcomingSession; now: Date }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { id, courseId, courseTitle, startsAt, location, type } = session;
  if (!startsAt) return null;

  const when = isSameDay(startsAt, now)
    ? t('home.todayAt', { time: format.time(startsAt) })
    : format.dateTime(startsAt);
  const room = roomState(session, now);
  const note = room === 'early' ? t('home.roomOpensSoon') : (location ?? sessionTypeLabel(type));

  return (
    <HeroCard eyebrow={`${when} · ${courseTitle}`} title={sessionTitle(session)}>
      {room === 'open' ? (
        <Button
          variant="onHero"
          icon="videocam"
          label={t('home.join')}
          disabled={!isOnline}
          onPress={() => router.push(`/sessions/${id}/room`)}
        />
      ) : (
        <>
          <Inline gap="sm">
            <Icon name={sessionIcons[type]} tone="onPrimary" />
            <Stack grow>
              <Text variant="subtitle" tone="onPrimary">
                {note}
              </Text>
            </Stack>
          </Inline>
          <Button
            variant="onHero"
            label={t('home.openCourse')}
            onPress={() => router.push(`/courses/${courseId}`)}
          />
        </>
      )}
    </HeroCard>
  );
}
