import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { explain } from '../parts/how-button';
import { courseTab } from './course-tab';
import { EmptyTab } from './empty-tab';
import { explainDetails } from './explain-details';
import { FewBars } from './few-bars';
import type { GridColumn } from './grid/columns';
import { PeopleGrid } from './grid/people-grid';
import { openAssessmentReport, openSubmission } from './links';
import { flagMark, gradeMark, gradeTallies, percentMark } from './marks';
import { percentBar } from './percent-bar';
import type { Loaded, Report } from './report';

type Column = GridColumn<Report<'gradebook'>['rows'][number]>;

function Gradebook({ report, filter, onRefresh }: Loaded<'gradebook'>): ReactNode {
  const { t } = useTranslation();
  const { assessments, rows } = report;
  if (assessments.length === 0) return <EmptyTab tab="gradebook" onRefresh={onRefresh} />;

  const average: Column = {
    title: t('reportDetails.gradebook.average'),
    isOverall: true,
    markOf: (row) => percentMark(row.averageScorePct),
    rankOf: (row) => row.averageScorePct,
    total: percentMark(report.averageScorePct),
  };
  const columns = assessments.map(({ id, title, kind, averageScorePct }, index): Column => ({
    title,
    detail: t(`syllabus.kinds.${kind}`),
    markOf({ cells }) {
      const submissionId = cells[index]?.submissionId;
      const onPress = submissionId ? () => openSubmission(submissionId) : undefined;
      return { ...gradeMark(cells[index]), onPress };
    },
    rankOf: (row) => row.cells[index]?.scorePct ?? null,
    total: { ...percentMark(averageScorePct), onPress: () => openAssessmentReport(id, filter) },
  }));
  const bars = assessments.map(({ id, title, averageScorePct }) =>
    percentBar(title, averageScorePct, () => openAssessmentReport(id, filter)),
  );

  return (
    <PeopleGrid
      label={t('reports.tabs.gradebook')}
      rows={rows}
      columns={[average, ...columns]}
      totalLabel={t('reportDetails.gradebook.groupAverage')}
      totalsTitle={t('reportDetails.gradebook.groupAverage')}
      totalsChart={<FewBars bars={bars} />}
      glanceOf={(row) => gradeTallies(row.cells)}
      legend={(['late', 'missing', 'waiting', 'returned', 'excused'] as const).map(flagMark)}
      how={[...explainDetails('grade'), ...explain('score')]}
      onRefresh={onRefresh}
    />
  );
}

export const GradebookTab = courseTab(api.reports.gradebook, Gradebook);
