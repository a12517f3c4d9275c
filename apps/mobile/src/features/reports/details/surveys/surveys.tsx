import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '@/platform/api';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { useIsWide } from '@/ui/use-is-wide';
import { HeroFigure } from '../../parts/figure';
import { ReportScroll } from '../../parts/report-body';
import { useReportFilter } from '../../parts/use-report-filter';
import { courseTab } from '../course-tab';
import { EmptyTab } from '../empty-tab';
import { explainDetails } from '../explain-details';
import type { Loaded } from '../report';
import { SurveyQuestion, type Survey } from './survey-question';

function Surveys({ report: { surveys }, onRefresh }: Loaded<'surveys'>): ReactNode {
  if (surveys.length === 0) return <EmptyTab tab="surveys" onRefresh={onRefresh} />;
  return (
    <ReportScroll onRefresh={onRefresh}>
      {surveys.map((survey) => (
        <Section key={survey.id} title={survey.title}>
          {survey.withheld ? <Withheld /> : <Answers survey={survey} />}
        </Section>
      ))}
    </ReportScroll>
  );
}

function Withheld(): ReactNode {
  const { t } = useTranslation();
  const { setFilter } = useReportFilter();
  return (
    <Notice
      icon="eye-off-outline"
      message={t('reportDetails.surveys.withheld')}
      detail={t('reportDetails.surveys.withheldHint')}
    >
      <Inline>
        <Button
          compact
          variant="secondary"
          label={t('reportDetails.surveys.showAll')}
          onPress={() => setFilter({ from: undefined, to: undefined, group: undefined })}
        />
      </Inline>
    </Notice>
  );
}

function Answers({ survey: { responses, responsePct, questions } }: { survey: Survey }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (!responses) {
    return (
      <EmptyState
        icon="chatbox-ellipses-outline"
        title={t('reportDetails.surveys.unanswered')}
        message={t('reportDetails.surveys.unansweredHint')}
      />
    );
  }
  return (
    <>
      <HeroFigure
        label={t('reportDetails.surveys.responseRate')}
        percent={responsePct}
        detail={t('reportDetails.surveys.responses', { count: responses })}
        how={explainDetails('responseRate')}
      />
      <Inline wrap align="stretch">
        {questions
          // Files could give their author away, so the report holds none.
          .filter(({ type }) => type !== 'file')
          .map((question) => (
            <View key={question.id} style={isWide ? styles.half : styles.whole}>
              <SurveyQuestion question={question} responses={responses} />
            </View>
          ))}
      </Inline>
    </>
  );
}

export const SurveysTab = courseTab(api.reports.surveys, Surveys);

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 380, flexShrink: 1 },
  whole: { width: '100%' },
});
