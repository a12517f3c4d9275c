import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { useIsWide } from '@/ui/use-is-wide';
import type { Column } from '../../parts/columns';
import { formatDecimal } from '../../parts/figure';
import { openProfile } from '../../parts/open-profile';
import { PeopleTable } from '../../parts/people-table';
import { TabStrip } from '../../parts/tab-strip';
import { DrillScreen } from '../drill-screen';
import { MarkView } from '../grid/mark-view';
import { openSubmission } from '../links';
import { gradeMark } from '../marks';
import type { Report } from '../report';
import { subsetsOf, type Taker } from './subsets';
import { useAssessmentReport } from './use-assessment-report';

/** The people behind one of an assessment's figures. */
export function AssessmentPeopleScreen(): ReactNode {
  const { id, who = 'everyone' } = useLocalSearchParams<{ id: string; who?: string }>();
  return (
    <DrillScreen
      tab="questions"
      query={useAssessmentReport(id)}
      titleOf={(report) => report.title}
      csv={{ report: 'assessment', params: { id, table: 'people' } }}
    >
      {(report, refresh) => <People report={report} who={who} onRefresh={refresh} />}
    </DrillScreen>
  );
}

interface Props {
  report: Report<'assessment'>;
  who: string;
  onRefresh: () => unknown;
}

function People({ report, who, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const subsets = subsetsOf(report, who);
  const columns: Column<Taker>[] = [
    {
      title: t('reportDetails.people.firstHandIn'),
      text: ({ firstHandIn }) =>
        firstHandIn
          ? t(`reportDetails.subsets.${firstHandIn.late ? 'late' : 'onTime'}`)
          : formatDecimal(null),
    },
    {
      title: t('reportDetails.people.minutes'),
      text: (row) => formatDecimal(row.firstHandIn?.minutes ?? null),
      sortBy: (row) => row.firstHandIn?.minutes ?? null,
    },
    {
      title: t('reportDetails.people.score'),
      text: (row) => gradeMark(row).spoken,
      sortBy: (row) => row.scorePct,
      badge: (row) => <MarkView bold mark={gradeMark(row)} />,
    },
  ];
  const choice = {
    label: t('reportDetails.people.title'),
    options: subsets.map(({ name, label, people }) => ({
      value: name,
      label: `${label} · ${people.length}`,
    })),
    value: who,
    onChange: (name: string) => router.setParams({ who: name }),
  };

  return (
    <PeopleTable
      header={isWide ? <ChipGroup tabs {...choice} /> : <TabStrip {...choice} />}
      rows={subsets.find(({ name }) => name === who)?.people ?? report.people}
      columns={columns}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('reports.table.nobody')}
          message={t('reportDetails.people.nobodyHint')}
        />
      }
      onOpen={(row) => (row.submissionId ? openSubmission(row.submissionId) : openProfile(row))}
      onRefresh={onRefresh}
    />
  );
}
