import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { percentLabel } from '@/features/progress/progress-summary';
import { api } from '@/platform/api';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { EmptyState } from '@/ui/empty-state';
import { Columns, Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { describeConcerns } from '../parts/concerns';
import { ExportButton } from '../parts/export-button';
import { VerdictBadge } from '../parts/verdict-badge';
import { PrintButton } from '../print/print-button';
import { ContactCard } from './contact-card';
import { Notes } from './notes';
import { OwnFigures } from './own-figures';
import type { Profile } from './profile';
import { Timeline } from './timeline';

/** One participant, as staff see them. */
export function MemberScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.reports.member, { id });
  return (
    <QueryScreen query={query} title={t('participant.title')} back="/people">
      {(profile) => (
        <Screen
          title={profile.name}
          subtitle={t('participant.title')}
          back="/people"
          actions={
            <>
              <PrintButton memberId={id} />
              <ExportButton
                inHeader
                report="member"
                filter={{}}
                params={{ id }}
                title={profile.name}
              />
            </>
          }
          onRefresh={() => isOnline() && query.refetch()}
        >
          <Columns>
            <Stack gap="xl">
              <ContactCard profile={profile} />
              {profile.courses.map((course) => (
                <CourseBlock key={course.courseId} course={course} />
              ))}
              {profile.courses.length === 0 && (
                <EmptyState
                  icon="book-outline"
                  title={t('participant.noCourses')}
                  message={t('participant.noCoursesMessage')}
                />
              )}
            </Stack>
            <Stack gap="xl">
              <Notes memberId={id} />
              <Timeline profile={profile} />
            </Stack>
          </Columns>
        </Screen>
      )}
    </QueryScreen>
  );
}

function CourseBlock({ course }: { course: Profile['courses'][number] }): ReactNode {
  const { t } = useTranslation();
  const { courseTitle, verdict, concerns, progressPct } = course;
  const hasFigures = course.held + course.homeworkSet > 0 || course.averageScorePct !== null;
  const label = t('progress.label');
  return (
    <Stack role="group" aria-label={courseTitle}>
      <Inline wrap justify="space-between">
        <Text variant="section" level={2} style={styles.title}>
          {courseTitle}
        </Text>
        <VerdictBadge verdict={verdict} />
      </Inline>
      {concerns.length > 0 && (
        <Notice
          tone={verdict === 'atRisk' ? 'bad' : 'warning'}
          message={describeConcerns(concerns)}
        />
      )}
      {progressPct !== null && (
        <Stack gap="sm">
          <Inline justify="space-between">
            <Text variant="detail">{label}</Text>
            <Text variant="strong">{percentLabel(progressPct)}</Text>
          </Inline>
          <ProgressBar percent={progressPct} label={label} />
        </Stack>
      )}
      {hasFigures && <OwnFigures course={course} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });
