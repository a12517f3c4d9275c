import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { Columns } from '@/ui/layout';
import { percentColumn } from '../../parts/columns';
import { Figure, HeroFigure } from '../../parts/figure';
import { PeopleTable } from '../../parts/people-table';
import { useReportFilter } from '../../parts/use-report-filter';
import { DrillScreen } from '../drill-screen';
import { explainDetails } from '../explain-details';
import type { Report } from '../report';
import { itemTitle } from './item-words';
import { timeColumn } from './time-column';

type Person = Report<'item'>['rows'][number];

/** Who opened one material or recording. */
export function ItemReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { from, to, group } = useReportFilter().filter;
  return (
    <DrillScreen
      tab="engagement"
      query={useApiQuery(api.reports.item, { id, from, to, group })}
      titleOf={itemTitle}
      csv={{ report: 'item', params: { id } }}
    >
      {(report, refresh) => <Openings report={report} onRefresh={refresh} />}
    </DrillScreen>
  );
}

function Openings(props: { report: Report<'item'>; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, rows, opened, openedPct, watchedPct } = props.report;
  const isVideo = kind === 'video' || kind === 'recording' || watchedPct !== null;
  const watched = t('reportDetails.engagement.watched');
  return (
    <PeopleTable<Person>
      header={
        <Columns gap="md">
          <HeroFigure
            label={t('reportDetails.engagement.opened')}
            percent={openedPct}
            detail={t('reports.partOf', { part: opened, whole: rows.length })}
            how={explainDetails('opened')}
          />
          {isVideo && (
            <Figure
              label={watched}
              percent={watchedPct}
              detail={t('reportDetails.engagement.watchedHint')}
              how={explainDetails('watched')}
            />
          )}
        </Columns>
      }
      title={t('reportDetails.people.title')}
      rows={rows}
      columns={[
        timeColumn(t('reportDetails.engagement.lastOpened'), (row) => row.lastOpenedAt, format),
        ...(isVideo ? [percentColumn(watched, (row: Person) => row.watchedPct)] : []),
      ]}
      onRefresh={props.onRefresh}
    />
  );
}
