import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { EmptyState } from '@/ui/empty-state';
import { useIsWide } from '@/ui/use-is-wide';
import { ChartCard } from '../../parts/chart-card';
import { countColumn, percentColumn } from '../../parts/columns';
import { ExportButton } from '../../parts/export-button';
import { PeopleTable } from '../../parts/people-table';
import { ShortTable } from '../../parts/short-table';
import { courseTab } from '../course-tab';
import { explainDetails } from '../explain-details';
import { FewBars } from '../few-bars';
import { InlineHow } from '../inline-how';
import { openItemReport } from '../links';
import type { Loaded, Report } from '../report';
import { itemKind, itemReach, itemTitle, type Item } from './item-words';
import { timeColumn } from './time-column';

type Person = Report<'engagement'>['rows'][number];

function Engagement({ report, filter, onRefresh }: Loaded<'engagement'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, rows } = report;
  const title = t('reportDetails.engagement.activity');
  return (
    <PeopleTable<Person>
      header={<Materials report={report} filter={filter} />}
      title={title}
      action={
        <ExportButton
          report="engagement"
          filter={filter}
          params={{ table: 'people' }}
          title={title}
        />
      }
      rows={rows}
      columns={[
        {
          title: t('reportDetails.engagement.opened'),
          text: ({ opened }) =>
            items.length > 0
              ? t('reports.partOf', { part: opened, whole: items.length })
              : format.points(null),
          sortBy: (row) => row.opened,
        },
        timeColumn(t('reportDetails.engagement.lastActive'), (row) => row.lastActiveAt, format),
      ]}
      onRefresh={onRefresh}
    />
  );
}

function Materials({ report, filter }: Omit<Loaded<'engagement'>, 'onRefresh'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const title = t('reportDetails.engagement.materials');
  const how = explainDetails('opened', 'watched', 'lastActive');
  if (report.items.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('reportDetails.engagement.empty')}
        message={t('reportDetails.engagement.emptyHint')}
      />
    );
  }
  if (!isWide) {
    const bars = report.items.map((item) => ({
      label: itemTitle(item),
      value: item.openedPct,
      text: itemReach(item),
      onPress: () => openItemReport(item.id, filter),
    }));
    return (
      <ChartCard title={title} detail={t('reportDetails.engagement.openedHint')} how={how}>
        <FewBars bars={bars} first={5} />
      </ChartCard>
    );
  }
  return (
    <ShortTable<Item>
      title={title}
      action={<InlineHow label={title} how={how} />}
      rows={report.items}
      lead={{ title: t('reportDetails.engagement.material'), text: itemTitle, detail: itemKind }}
      columns={[
        countColumn(t('reportDetails.engagement.people'), (item) => item.opened),
        percentColumn(t('reportDetails.engagement.opened'), (item) => item.openedPct),
        percentColumn(t('reportDetails.engagement.watched'), (item) => item.watchedPct),
      ]}
      onOpen={(item) => openItemReport(item.id, filter)}
    />
  );
}

export const EngagementTab = courseTab(api.reports.engagement, Engagement);
