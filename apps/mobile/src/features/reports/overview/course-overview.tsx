import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { AttentionPreview } from '../attention/attention-preview';
import { usePersonColumns } from '../behind/person-columns';
import { ExportButton } from '../parts/export-button';
import { PeopleTable } from '../parts/people-table';
import { ReportBody, ReportScroll } from '../parts/report-body';
import type { CourseFilter } from '../parts/use-report-filter';
import { CourseFigures } from './course-figures';
import { RunsTable } from './courses-table';
import type { SummaryProps } from './replies';
import { WeeklyTrends } from './weekly-trends';

export function CourseOverview({ filter }: { filter: CourseFilter }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.reports.summary, filter);
  const columns = usePersonColumns();
  const title = t('reports.views.participants');

  return (
    <ReportBody query={query}>
      {(summary, refresh) =>
        summary.participants === 0 && !filter.group ? (
          <ReportScroll onRefresh={refresh}>
            <EmptyState
              icon="people-outline"
              title={t('reports.course.nobody')}
              message={t('reports.course.nobodyHint')}
              action={{
                label: t('reports.course.addPeople'),
                onPress: () => router.push(`/courses/${filter.courseId}/participants`),
              }}
            />
          </ReportScroll>
        ) : (
          <PeopleTable
            header={
              <>
                <UnmarkedSessions summary={summary} />
                <CourseFigures summary={summary} filter={filter}>
                  <AttentionPreview
                    filter={filter}
                    onSeeAll={() => router.setParams({ tab: 'attention' })}
                  />
                </CourseFigures>
                <WeeklyTrends summary={summary} filter={filter} />
                <RunsTable summary={summary} filter={filter} />
              </>
            }
            title={title}
            action={<ExportButton report="summary" filter={filter} title={title} />}
            rows={summary.people}
            columns={columns}
            order={{ by: t('reports.columns.status') }}
            onRefresh={refresh}
          />
        )
      }
    </ReportBody>
  );
}

function UnmarkedSessions({ summary }: Pick<SummaryProps, 'summary'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = summary.unmarkedSessions;
  if (!first) return null;

  const count = summary.unmarkedSessions.length;
  const session = [first.title, format.date(first.startsAt)].filter(Boolean).join(', ');
  return (
    <Notice
      message={t('reports.course.unmarked', { count })}
      detail={t('reports.course.unmarkedDetail', { count, session })}
      onPress={() => router.push(`/sessions/${first.id}/register`)}
    />
  );
}
