import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Figure, formatDecimal } from '../../parts/figure';
import { FigureRow } from '../../parts/figure-row';
import { ReportScroll } from '../../parts/report-body';
import { filterParams, useReportFilter } from '../../parts/use-report-filter';
import { DrillScreen } from '../drill-screen';
import { explainDetails } from '../explain-details';
import type { Report } from '../report';
import { ShowMore } from '../show-more';
import { AssessmentFigures } from './assessment-figures';
import { QuestionCard } from './question-card';
import type { SubsetName } from './subsets';
import { useAssessmentReport } from './use-assessment-report';

/** With fewer, the statistics of questions are mostly chance. */
const ENOUGH_ATTEMPTS = 20;

export function AssessmentReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { filter } = useReportFilter();

  function openPeople(who: SubsetName, question?: string): void {
    const params = { ...filterParams(filter), id, who: String(who), ...(question && { question }) };
    router.push({ pathname: '/reports/assessments/[id]/people', params });
  }

  return (
    <DrillScreen
      tab="questions"
      query={useAssessmentReport(id)}
      titleOf={(report) => report.title}
      csv={{ report: 'assessment', params: { id } }}
    >
      {(report, refresh) => (
        <ReportScroll onRefresh={refresh}>
          <KeysToCheck report={report} />
          <AssessmentFigures report={report} onOpen={openPeople} />
          <Questions report={report} onOpen={openPeople} />
        </ReportScroll>
      )}
    </DrillScreen>
  );
}

/** A wrong key makes every figure wrong, so it is said before them. */
function KeysToCheck({ report }: { report: Report<'assessment'> }): ReactNode {
  const { t } = useTranslation();
  const numbers = report.questions.flatMap(({ advice }, index) =>
    advice === 'checkKey' ? [index + 1] : [],
  );
  if (numbers.length === 0) return null;
  return (
    <Notice
      message={t('reportDetails.keysToCheck', {
        count: numbers.length,
        numbers: numbers.join(', '),
      })}
      onPress={() => router.push(`/assessments/${report.id}/edit`)}
    />
  );
}

interface QuestionsProps {
  report: Report<'assessment'>;
  onOpen: (who: SubsetName, questionId?: string) => void;
}

function Questions({ report, onOpen }: QuestionsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { attemptCount: count, alpha, standardError, mean, sd } = report;
  const basis = { count, mean: format.points(mean), sd: format.points(sd) };
  return (
    <Section
      title={t('reports.tabs.questions')}
      detail={count > 0 ? t('reportDetails.basis', basis) : t('reportDetails.noBasis')}
    >
      {count > 0 && count < ENOUGH_ATTEMPTS && (
        <Notice
          tone="warning"
          message={t('reportDetails.fewAttempts', { enough: ENOUGH_ATTEMPTS })}
          detail={t('reportDetails.fewAttemptsHint')}
        />
      )}
      <FigureRow>
        <Figure
          label={t('reportDetails.figures.alpha')}
          value={formatDecimal(alpha, 2)}
          detail={t('reportDetails.figures.alphaHint')}
          how={explainDetails('alpha')}
          onPress={() => onOpen('graded')}
        />
        <Figure
          label={t('reportDetails.figures.standardError')}
          value={formatDecimal(standardError, 2)}
          detail={t('reportDetails.figures.standardErrorHint')}
          how={explainDetails('standardError')}
          onPress={() => onOpen('graded')}
        />
      </FigureRow>
      <ShowMore items={report.questions} first={25}>
        {(shown) =>
          shown.map((question, index) => (
            <QuestionCard
              key={question.id}
              report={report}
              question={question}
              number={index + 1}
              onOpen={(who) => onOpen(who, question.id)}
            />
          ))
        }
      </ShowMore>
    </Section>
  );
}
