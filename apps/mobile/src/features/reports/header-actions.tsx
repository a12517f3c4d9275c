import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from './parts/export-button';
import type { Filter } from './parts/use-report-filter';
import { PrintButton } from './print/print-button';
import type { ReportTab } from './tabs';

/** What stands at the end of the Reports header. */
export function HeaderActions({ tab, filter }: { tab: ReportTab; filter: Filter }): ReactNode {
  const { t } = useTranslation();
  const report = typeof tab.csv === 'function' ? tab.csv(filter) : tab.csv;
  return (
    <>
      <PrintButton filter={filter} />
      <ExportButton
        inHeader
        report={report}
        filter={filter}
        title={t(`reports.tabs.${tab.name}`)}
      />
    </>
  );
}
