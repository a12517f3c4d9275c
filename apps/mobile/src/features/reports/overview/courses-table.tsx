import type { CourseFigures } from '@lectern/core/contract/report-parts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { joinDetails } from '@/ui/join-details';
import { useIsWide } from '@/ui/use-is-wide';
import { percentColumn, type Column, type Lead } from '../parts/columns';
import { ExportButton } from '../parts/export-button';
import { formatDecimal } from '../parts/figure';
import { ShortTable } from '../parts/short-table';
import { filterParams, type Filter } from '../parts/use-report-filter';
import type { InstitutionProps, SummaryProps } from './replies';

interface Table {
  lead: Lead<CourseFigures>;
  columns: Column<CourseFigures>[];
  onOpen: (course: CourseFigures) => void;
}

/** Courses side by side. A row opens that course's report, under `filter`. */
function useCourseTable(
  filter: Filter,
  revenue: InstitutionProps['report']['revenue'] = [],
): Table {
  const { t } = useTranslation();
  const format = useFormat();
  function soldBy(courseId: string): string[] {
    return revenue.flatMap(({ byCourse, currency, isTest }) => {
      const amountMinor = byCourse[courseId];
      if (!amountMinor) return [];
      const amount = format.money(amountMinor, currency);
      return isTest ? t('reports.views.testAmount', { amount }) : amount;
    });
  }
  const detailOf = ({ courseId, startsAt, participants }: CourseFigures) => [
    courseId === filter.courseId && t('reports.course.thisRun'),
    startsAt && t('reports.filter.since', { day: format.date(startsAt) }),
    t('reports.participantCount', { count: participants }),
    ...soldBy(courseId),
  ];
  const completed = percentColumn<CourseFigures>(
    t('reports.columns.completed'),
    (row) => row.completionPct,
  );
  const score = percentColumn<CourseFigures>(
    t('reports.columns.score'),
    (row) => row.averageScorePct,
  );

  return {
    lead: {
      title: t('reports.columns.course'),
      text: (course) => course.title,
      detail: (course) => joinDetails(...detailOf(course)),
      weight: 4,
    },
    columns: [
      percentColumn(t('reports.columns.fill'), (row) => row.fillPct),
      percentColumn(t('reports.columns.attended'), (row) => row.attendancePct),
      percentColumn(t('reports.columns.onCourse'), (row) => row.onCoursePct),
      { ...completed, wideOnly: true },
      { ...score, wideOnly: true },
      {
        title: t('reports.columns.rating'),
        text: (row) => formatDecimal(row.rating),
        sortBy: (row) => row.rating,
      },
    ],
    onOpen: ({ courseId }) =>
      router.push({ pathname: '/reports/course', params: filterParams({ ...filter, courseId }) }),
  };
}

export function CoursesTable({ report, filter }: InstitutionProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const title = t('reports.institution.courses');
  return (
    <ShortTable
      {...useCourseTable(filter, report.revenue)}
      firstRows={isWide ? undefined : 3}
      title={title}
      detail={t('reports.institution.coursesDetail')}
      action={<ExportButton report="institution" filter={filter} title={title} />}
      rows={report.courses}
      order={{ by: t('reports.columns.attended'), descending: true }}
    />
  );
}

export function RunsTable({ summary, filter }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const table = useCourseTable({ courseId: filter.courseId, group: filter.group });
  if (summary.runs.length === 0) return null;
  const title = t('reports.course.runs');
  return (
    <ShortTable
      {...table}
      title={title}
      detail={t('reports.course.runsDetail')}
      action={
        <ExportButton report="summary" filter={filter} params={{ table: 'runs' }} title={title} />
      }
      rows={[...summary.runs].reverse()}
    />
  );
}
