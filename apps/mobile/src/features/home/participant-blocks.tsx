import type { ParticipantHome } from '@lectern/core/contract/home';
import { roomState } from '@lectern/core/rules/room';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LatestReceived } from '@/features/messages/home-parts';
import { DueSoon, useDueSoon } from '@/features/submissions/list/due-soon';
import { EmptyState } from '@/ui/empty-state';
import { Columns, Stack } from '@/ui/layout';
import { Section } from '@/ui/section';
import { HeldSeats } from './held-seats';
import { NextSession } from './next-session';
import { UpcomingRow } from './upcoming-row';

export function ParticipantBlocks({ home, now }: { home: ParticipantHome; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { upcoming, hasCourses } = home;
  const next = upcoming.find((session) => roomState(session, now) === 'open') ?? upcoming[0];
  const due = useDueSoon(now);
  const later = upcoming.filter((session) => session !== next);

  return (
    <Columns>
      <Stack gap="xl">
        <Stack>
          {next && <NextSession session={next} now={now} />}
          <HeldSeats home={home} now={now} />
          {!next && due.length === 0 && <NothingAhead hasCourses={hasCourses} />}
        </Stack>
        {due.length > 0 && <DueSoon items={due} />}
        <LatestReceived />
      </Stack>
      {later.length > 0 && (
        <Section title={t('home.comingUp')}>
          {later.map((session) => (
            <UpcomingRow key={session.id} session={session} now={now} />
          ))}
        </Section>
      )}
    </Columns>
  );
}

function NothingAhead({ hasCourses }: { hasCourses: boolean }): ReactNode {
  const { t } = useTranslation();
  return hasCourses ? (
    <EmptyState
      icon="calendar-outline"
      title={t('home.nothingScheduled')}
      message={t('home.nothingScheduledParticipant')}
      action={{ label: t('home.openCourses'), onPress: () => router.navigate('/my-courses') }}
    />
  ) : (
    <EmptyState
      icon="library-outline"
      title={t('home.noCourses')}
      message={t('home.noCoursesParticipant')}
      action={{ label: t('home.browse'), onPress: () => router.navigate('/catalogue') }}
    />
  );
}
