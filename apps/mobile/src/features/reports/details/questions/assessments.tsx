import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { percentColumn, type Column } from '../../parts/columns';
import { ReportScroll } from '../../parts/report-body';
import { ShortTable } from '../../parts/short-table';
import { courseTab } from '../course-tab';
import { EmptyTab } from '../empty-tab';
import { explainDetails } from '../explain-details';
import { InlineHow } from '../inline-how';
import { openAssessmentReport } from '../links';
import type { Loaded, Report } from '../report';

type Row = Report<'assessments'>['rows'][number];

function Assessments({ report: { rows }, filter, onRefresh }: Loaded<'assessments'>): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return <EmptyTab tab="questions" onRefresh={onRefresh} />;

  const title = t('reportDetails.questions.title');
  const columns: Column<Row>[] = [
    percentColumn(t('reportDetails.figures.handedIn'), (row) => row.handInPct),
    percentColumn(t('reportDetails.figures.onTime'), (row) => row.onTimePct),
    percentColumn(t('reportDetails.figures.mean'), (row) => row.meanPct),
    {
      ...percentColumn(t('reportDetails.figures.median'), (row: Row) => row.medianPct),
      wideOnly: true,
    },
    percentColumn(t('reportDetails.figures.passed'), (row) => row.passRatePct),
  ];
  return (
    <ReportScroll onRefresh={onRefresh}>
      <ShortTable
        title={title}
        detail={t('reportDetails.questions.hint')}
        action={
          <InlineHow label={title} how={explainDetails('handedIn', 'onTime', 'mean', 'passed')} />
        }
        rows={rows}
        lead={{
          title: t('reportDetails.questions.assessment'),
          text: (row) => row.title,
          detail: (row) => t(`syllabus.kinds.${row.kind}`),
        }}
        columns={columns}
        onOpen={(row) => openAssessmentReport(row.id, filter)}
      />
    </ReportScroll>
  );
}

export const QuestionsTab = courseTab(api.reports.assessments, Assessments);
