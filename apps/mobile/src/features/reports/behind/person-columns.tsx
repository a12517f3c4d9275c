import type { PersonFigures } from '@lectern/core/contract/report-parts';
import { verdicts } from '@lectern/core/rules/completion';
import { percentOf } from '@lectern/core/rules/scoring';
import { useTranslation } from 'react-i18next';
import { formatPercent, useFormat } from '@/platform/format';
import { percentColumn, type Column } from '../parts/columns';
import { VerdictBadge } from '../parts/verdict-badge';

type Subject = 'attended' | 'score' | 'focus' | 'lastActive';

/** A participant's figures. The subject's column shows even where it would be left out for room. */
export function usePersonColumns(subject?: Subject): Column<PersonFigures>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const nothing = formatPercent(null);
  const partOf = (part: number, whole: number): string =>
    whole > 0 ? t('reports.partOf', { part, whole }) : nothing;

  const bestExam = percentColumn<PersonFigures>(
    t('reports.columns.bestExam'),
    (row) => row.bestExamPct,
  );
  const focus = percentColumn<PersonFigures>(t('reports.columns.focus'), (row) => row.focusPct);
  const lastActive: Column<PersonFigures> = {
    title: t('reports.columns.lastActive'),
    text: ({ lastActiveAt }) => (lastActiveAt ? format.dayAndMonth(lastActiveAt) : nothing),
    sortBy: (row) => row.lastActiveAt,
  };

  return [
    {
      title: t('reports.columns.attended'),
      text: (row) => partOf(row.attended, row.held),
      sortBy: (row) => row.attendancePct,
    },
    {
      title: t('reports.columns.homework'),
      text: (row) => partOf(row.homeworkDone, row.homeworkSet),
      sortBy: (row) => percentOf(row.homeworkDone, row.homeworkSet),
    },
    percentColumn(t('reports.columns.score'), (row) => row.averageScorePct),
    { ...bestExam, wideOnly: subject === 'focus' || subject === 'lastActive' },
    subject === 'lastActive' ? lastActive : { ...focus, wideOnly: subject !== 'focus' },
    {
      title: t('reports.columns.status'),
      text: (row) => t(`reports.verdicts.${row.verdict}`),
      sortBy: (row) => -verdicts.indexOf(row.verdict),
      badge: (row) => <VerdictBadge verdict={row.verdict} />,
      weight: 1.3,
    },
  ];
}
