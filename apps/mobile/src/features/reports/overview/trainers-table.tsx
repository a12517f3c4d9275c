import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countColumn } from '../parts/columns';
import { ExportButton } from '../parts/export-button';
import { formatDecimal } from '../parts/figure';
import { ShortTable } from '../parts/short-table';
import { BacklogSheet, type Trainer } from './backlog-sheet';
import type { InstitutionProps } from './replies';

export function TrainersTable({ report, filter }: InstitutionProps): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Trainer>();
  if (report.trainers.length === 0) return null;
  const title = t('reports.institution.grading');
  const waiting = t('reports.columns.waiting');

  function turnaroundOf({ turnaroundHours }: Trainer): string {
    const amount = formatDecimal(turnaroundHours);
    return turnaroundHours === null ? amount : t('reports.institution.hours', { amount });
  }

  return (
    <>
      <ShortTable<Trainer>
        title={title}
        detail={t('reports.institution.gradingDetail')}
        action={
          <ExportButton
            report="institution"
            filter={filter}
            params={{ table: 'trainers' }}
            title={title}
          />
        }
        rows={report.trainers}
        lead={{ title: t('reports.columns.trainer'), text: (row) => row.name }}
        columns={[
          countColumn(waiting, (row) => row.waiting),
          countColumn(t('reports.columns.graded'), (row) => row.graded),
          {
            title: t('reports.columns.turnaround'),
            text: turnaroundOf,
            sortBy: (row) => row.turnaroundHours,
          },
        ]}
        order={{ by: waiting, descending: true }}
        onOpen={setOpened}
      />
      {opened && <BacklogSheet trainer={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
