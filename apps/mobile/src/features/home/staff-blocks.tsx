import type { StaffHome } from '@lectern/core/contract/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LatestAnnounced } from '@/features/announcements/latest-announced';
import { JoinCodeCard } from '@/features/members/join-code';
import { AttentionPreview } from '@/features/reports/attention/attention-preview';
import { EmptyState } from '@/ui/empty-state';
import { Columns, Stack } from '@/ui/layout';
import { Section } from '@/ui/section';
import { CheckIns } from './check-ins';
import { GettingStarted } from './getting-started';
import { NeedsYou } from './needs-you';
import { Shortcuts } from './shortcuts';
import { UpcomingRow } from './upcoming-row';

interface Props {
  home: StaffHome;
  now: Date;
}

export function StaffBlocks({ home, now }: Props): ReactNode {
  return (
    <Columns weights={[3, 2]}>
      <Stack gap="xl">
        <NeedsYou home={home} />
        <CheckIns now={now} />
        <ComingUp home={home} now={now} />
        <GettingStarted home={home} />
        <LatestAnnounced />
      </Stack>
      <Stack gap="xl">
        {home.hasCourses && (
          <AttentionPreview
            filter={{}}
            onSeeAll={() => router.navigate('/reports?tab=attention')}
          />
        )}
        <Shortcuts />
        <JoinCodeCard />
      </Stack>
    </Columns>
  );
}

function ComingUp({ home, now }: Props): ReactNode {
  const { t } = useTranslation();
  const newCourse = {
    icon: 'add' as const,
    label: t('home.newCourse'),
    onPress: () => router.push('/courses/new'),
  };

  return (
    <Section title={t('home.comingUp')} action={home.hasCourses ? newCourse : undefined}>
      {home.upcoming.map((session) => (
        <UpcomingRow key={session.id} session={session} now={now} />
      ))}
      {!home.hasCourses && (
        <EmptyState
          icon="library-outline"
          title={t('home.noCourses')}
          message={t('home.noCoursesStaff')}
          action={newCourse}
        />
      )}
      {home.hasCourses && home.upcoming.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('home.nothingScheduled')}
          message={t('home.nothingScheduledStaff')}
          action={{ label: t('home.openCourses'), onPress: () => router.navigate('/courses') }}
        />
      )}
    </Section>
  );
}
