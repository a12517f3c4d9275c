import { chooseTakers } from '@lectern/core/rules/takers';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { TabStrip } from '@/ui/tab-strip';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { openProfile } from '../../parts/open-profile';
import { PeopleTable } from '../../parts/people-table';
import { DrillScreen } from '../drill-screen';
import { openSubmission } from '../links';
import type { Report } from '../report';
import { choiceOf, subsetsOf } from './subsets';
import { answerColumns, handInColumns } from './taker-columns';
import { useAssessmentReport } from './use-assessment-report';

/** The people behind one of an assessment's figures, or one of a question's. */
export function AssessmentPeopleScreen(): ReactNode {
  const {
    id,
    who = 'everyone',
    question: questionId,
  } = useLocalSearchParams<{ id: string; who?: string; question?: string }>();
  return (
    <DrillScreen
      tab="questions"
      query={useAssessmentReport(id, questionId)}
      titleOf={(report) => report.title}
      csv={{ report: 'assessment', params: { id, table: 'people', questionId, ...choiceOf(who) } }}
    >
      {(report, refresh) => (
        <People report={report} who={who} questionId={questionId} onRefresh={refresh} />
      )}
    </DrillScreen>
  );
}

interface Props {
  report: Report<'assessment'>;
  who: string;
  questionId?: string;
  onRefresh: () => unknown;
}

function People({ report, who, questionId, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const question = report.questions.find(({ id }) => id === questionId);
  const peopleIn = (name: string) => chooseTakers(report, choiceOf(name));
  const choice = {
    label: t('reportDetails.people.title'),
    options: subsetsOf(who, question).map(({ value, label }) => ({
      value,
      label: `${label} · ${peopleIn(value).length}`,
    })),
    value: who,
    onChange: (name: string) => router.setParams({ who: name }),
  };

  return (
    <PeopleTable
      header={
        <Stack>
          {question && <Text variant="cardTitle">{question.prompt}</Text>}
          {isWide ? <ChipGroup tabs {...choice} /> : <TabStrip {...choice} />}
        </Stack>
      }
      rows={peopleIn(who)}
      columns={question ? answerColumns(question) : handInColumns()}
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
