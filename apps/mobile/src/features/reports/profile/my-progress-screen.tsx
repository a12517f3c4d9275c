import type { CourseProgress } from '@lectern/core/contract/report-parts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnCertificateRow } from '@/features/certificates/certificate-row';
import { percentLabel } from '@/features/progress/progress-summary';
import { api } from '@/platform/api';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Card } from '@/ui/card';
import { ChipGroup } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { Columns, Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { VerdictBadge } from '../parts/verdict-badge';
import { certificateSteps } from './certificate-steps';
import { OwnFigures } from './own-figures';

const STEP_ICONS = {
  done: { name: 'checkmark-circle', tone: 'accent' },
  toDo: { name: 'ellipse-outline', tone: 'muted' },
  outOfReach: { name: 'alert-circle-outline', tone: 'bad' },
} as const;

/** Without `courseId` it opens on a course that is under way. */
export function MyProgressScreen({ courseId }: { courseId?: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.reports.myProgress);
  const courses = query.data?.courses ?? [];
  const course =
    courses.find((each) => each.courseId === courseId) ??
    courses.find(({ held, sessionsToCome }) => held > 0 && sessionsToCome > 0) ??
    courses.at(-1);

  return (
    <Screen
      title={t('participant.mine.title')}
      subtitle={course?.courseTitle}
      back="/my-courses"
      onRefresh={() => isOnline() && query.refetch()}
    >
      {courses.length > 1 && (
        <ChipGroup
          tabs
          label={t('participant.mine.course')}
          options={courses.map((each) => ({ value: each.courseId, label: each.courseTitle }))}
          value={course?.courseId}
          onChange={(id) => router.setParams({ course: id })}
        />
      )}
      <QueryView query={query}>
        {() =>
          course ? (
            <Columns gap="md">
              <Stack>
                {course.progressPct !== null && (
                  <HeroCard
                    eyebrow={t('participant.mine.done')}
                    figure={percentLabel(course.progressPct)}
                  >
                    <ProgressBar onHero percent={course.progressPct} label={t('progress.label')} />
                  </HeroCard>
                )}
                <OwnCertificateRow courseId={course.courseId} />
                <WhatIsLeft course={course} />
                {course.missingWork > 0 && (
                  <Notice
                    message={t('participant.mine.missingWork', { count: course.missingWork })}
                    onPress={() => router.navigate('/homework')}
                  />
                )}
              </Stack>
              <OwnFigures course={course} />
            </Columns>
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={t('participant.mine.empty')}
              message={t('participant.mine.emptyMessage')}
              action={{
                label: t('courses.list.browse'),
                onPress: () => router.navigate('/catalogue'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function WhatIsLeft({ course }: { course: CourseProgress }): ReactNode {
  const { t } = useTranslation();
  const { verdict, scoreMet, examsToTake } = course;
  return (
    <Card>
      <Inline>
        <Stack grow>
          <Text variant="cardTitle" level={2}>
            {t('participant.mine.toCertificate')}
          </Text>
        </Stack>
        <VerdictBadge verdict={verdict} />
      </Inline>
      {verdict === 'complete' && <Text>{t('participant.mine.earned')}</Text>}
      {certificateSteps(course).map(({ state, ...words }) => (
        <ListRow
          key={words.title}
          inner
          {...words}
          leading={<Icon size={24} {...STEP_ICONS[state]} />}
        />
      ))}
      {!scoreMet &&
        examsToTake.map(({ id, title }) => (
          <ListRow
            key={id}
            inner
            icon="timer-outline"
            title={title}
            onPress={() => router.push(`/assessments/${id}`)}
          />
        ))}
    </Card>
  );
}
