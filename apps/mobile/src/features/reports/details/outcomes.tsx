import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { i18n } from '@/platform/i18n';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { ExportButton } from '../parts/export-button';
import { HeroFigure } from '../parts/figure';
import { RowBars } from '../parts/row-bars';
import type { Filter } from '../parts/use-report-filter';
import { courseTab } from './course-tab';
import { EmptyTab } from './empty-tab';
import { explainDetails } from './explain-details';
import type { GridColumn, Mark } from './grid/columns';
import { MarkView } from './grid/mark-view';
import { PeopleGrid } from './grid/people-grid';
import { openAssessmentReport } from './links';
import { heatLegend, heatMark } from './marks';
import { percentBar } from './percent-bar';
import type { Loaded, Report } from './report';

type Column = GridColumn<Report<'outcomes'>['rows'][number]>;
type Outcome = Report<'outcomes'>['outcomes'][number];

function weakestOf(mastery: (number | null)[], outcomes: Outcome[]): Mark[] {
  const lowest = Math.min(...mastery.filter((percent) => percent !== null));
  const tag = outcomes[mastery.indexOf(lowest)]?.tag;
  if (tag === undefined) return [];
  const mark = heatMark(lowest);
  return [
    { ...mark, spoken: i18n.t('reportDetails.outcomes.lowest', { tag, percent: mark.spoken }) },
  ];
}

function Outcomes({ report, filter, onRefresh }: Loaded<'outcomes'>): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Outcome>();
  const { outcomes, rows } = report;
  if (outcomes.length === 0) return <EmptyTab tab="outcomes" onRefresh={onRefresh} />;

  const columns = outcomes.map((outcome, index): Column => ({
    title: outcome.tag,
    detail: t('reportDetails.questionCount', { count: outcome.questions.length }),
    markOf: (row) => heatMark(row.mastery[index] ?? null),
    rankOf: (row) => row.mastery[index] ?? null,
    total: { ...heatMark(outcome.masteryPct), onPress: () => setOpened(outcome) },
  }));
  const weakest = Math.min(...outcomes.flatMap(({ masteryPct }) => masteryPct ?? []));
  const bars = outcomes.map((outcome) => ({
    ...percentBar(outcome.tag, outcome.masteryPct, () => setOpened(outcome)),
    stressed: outcome.masteryPct === weakest,
  }));
  const title = t('reportDetails.outcomes.groupMastery');

  return (
    <>
      <PeopleGrid
        isHeatMap
        label={t('reports.tabs.outcomes')}
        rows={rows}
        columns={columns}
        totalLabel={title}
        totalsTitle={title}
        totalsChart={<RowBars bars={bars} max={100} />}
        totalsExport={
          <ExportButton
            report="outcomes"
            filter={filter}
            params={{ table: 'outcomes' }}
            title={title}
            label={t('reportDetails.outcomes.export')}
          />
        }
        glanceOf={(row) => weakestOf(row.mastery, outcomes)}
        legend={heatLegend()}
        how={explainDetails('mastery')}
        onRefresh={onRefresh}
      />
      {opened && (
        <OutcomeSheet outcome={opened} filter={filter} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

interface SheetProps {
  outcome: Outcome;
  filter: Filter;
  onClose: () => void;
}

function OutcomeSheet({ outcome, filter, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();

  function open(assessmentId: string): void {
    onClose();
    openAssessmentReport(assessmentId, filter);
  }

  return (
    <Sheet title={outcome.tag} onClose={onClose}>
      <HeroFigure label={t('reportDetails.outcomes.groupMastery')} percent={outcome.masteryPct} />
      <Section title={t('reportDetails.outcomes.behind')}>
        {outcome.questions.map(({ prompt, assessmentId, assessmentTitle, averagePct }, index) => (
          <ListRow
            inner
            chevron
            key={index}
            title={prompt}
            detail={assessmentTitle}
            badge={<MarkView mark={heatMark(averagePct)} />}
            onPress={() => open(assessmentId)}
          />
        ))}
      </Section>
    </Sheet>
  );
}

export const OutcomesTab = courseTab(api.reports.outcomes, Outcomes);
