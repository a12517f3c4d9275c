import { i18n } from '@/platform/i18n';
import { percentColumn, type Column } from '../../parts/columns';
import { formatDecimal } from '../../parts/figure';
import { MarkView } from '../grid/mark-view';
import { gradeMark } from '../marks';
import type { Question, Taker } from './subsets';

export function handInColumns(): Column<Taker>[] {
  return [
    {
      title: i18n.t('reportDetails.people.firstHandIn'),
      text: ({ firstHandIn }) =>
        firstHandIn
          ? i18n.t(`reportDetails.subsets.${firstHandIn.late ? 'late' : 'onTime'}`)
          : formatDecimal(null),
    },
    {
      title: i18n.t('reportDetails.people.minutes'),
      text: (row) => formatDecimal(row.firstHandIn?.minutes ?? null),
      sortBy: (row) => row.firstHandIn?.minutes ?? null,
    },
    {
      title: i18n.t('reportDetails.people.score'),
      text: (row) => gradeMark(row).spoken,
      sortBy: (row) => row.scorePct,
      badge: (row) => <MarkView bold mark={gradeMark(row)} />,
    },
  ];
}

export function answerColumns({ criteria }: Question): Column<Taker>[] {
  return [
    ...criteria.map(({ title }, index) =>
      percentColumn(title, ({ answer }: Taker) => answer?.criteria[index] ?? null),
    ),
    percentColumn(i18n.t('reportDetails.people.mark'), ({ answer }) => answer?.markPct ?? null),
    percentColumn(i18n.t('reportDetails.people.score'), ({ scorePct }) => scorePct),
  ];
}
