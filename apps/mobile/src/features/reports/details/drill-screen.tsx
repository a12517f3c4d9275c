import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@/ui/screen-frame';
import { ExportButton } from '../parts/export-button';
import { ReportBody } from '../parts/report-body';
import { useFilterWords } from '../parts/use-filter-words';
import { useReportFilter } from '../parts/use-report-filter';
import { tabHref } from './links';

interface Props<Data> {
  /** The tab that it was opened from. */
  tab: 'questions' | 'engagement';
  query: UseQueryResult<Data>;
  titleOf: (report: Data) => string;
  /** What the header's Export CSV saves. */
  csv: { report: 'assessment' | 'item'; params: Record<string, string | number | undefined> };
  children: (report: Data, refresh: () => unknown) => ReactNode;
}

/** The report on one assessment or material, under the filter that its address holds. */
export function DrillScreen<Data>({ tab, query, titleOf, csv, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { filter } = useReportFilter();
  const { summary } = useFilterWords(filter);
  const title = query.data ? titleOf(query.data) : t(`reports.tabs.${tab}`);
  return (
    <ScreenFrame
      title={title}
      subtitle={filter.courseId && summary}
      back={tabHref(tab, filter)}
      actions={query.data ? <ExportButton inHeader {...csv} filter={filter} title={title} /> : null}
    >
      <ReportBody query={query}>{children}</ReportBody>
    </ScreenFrame>
  );
}
