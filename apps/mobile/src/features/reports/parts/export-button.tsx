import { describeCall } from '@lectern/core/client';
import { contract, type Contract } from '@lectern/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { saveDownload } from '@/features/assets/save-download';
import { useAction } from '@/platform/actions';
import { http } from '@/platform/api/http';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { useFilterWords } from './use-filter-words';
import type { Filter } from './use-report-filter';

export type ReportName = Exclude<keyof Contract['reports'], 'myProgress' | 'print' | 'printMember'>;

interface Props {
  report: ReportName;
  filter: Filter;
  /** What else the route takes, such as `{ id, table: 'people' }`. */
  params?: Record<string, string | number | boolean | undefined>;
  /** What the table is called. It leads the file's name. */
  title: string;
  /** For a screen's header; otherwise it is a small link, to stand beside a table's heading. */
  inHeader?: boolean;
  /** The link's words, where no heading beside it says what it saves. */
  label?: string;
}

/** A report's table as CSV: a download on the web, the share sheet on phones. */
export function ExportButton(props: Props): ReactNode {
  const { report, filter, params, title, inHeader } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { course } = useFilterWords(filter);
  const { run, busy } = useAction(save, { refresh: false });

  function save(): Promise<void> {
    const call = describeCall(contract.reports[report], { ...filter, ...params, format: 'csv' });
    // A route with an id of its own may have no course in its filter, yet is not about all of them.
    const about = filter.courseId || !params?.id ? course : undefined;
    const name = [title, about, filter.group, filter.from, filter.to].filter(Boolean).join(' - ');
    return saveDownload(http.getUri({ ...call, baseURL: '/api' }), `${name}.csv`);
  }

  const button = { icon: 'download-outline', onPress: () => void run() } as const;
  if (!inHeader) {
    return (
      <Button
        {...button}
        variant="link"
        busy={busy}
        label={props.label ?? t('reports.export.short')}
        accessibilityLabel={props.label ?? t('reports.export.named', { title })}
      />
    );
  }
  const label = t('reports.export.label');
  if (!isWide) return <IconButton {...button} label={label} disabled={busy} />;
  return <Button {...button} variant="secondary" label={label} busy={busy} />;
}

interface FiguresProps {
  report: 'summary' | 'assessment';
  filter: Filter;
  id?: string;
}

/** The link under a block of figures that are in no table. */
export function ExportFigures({ id, ...table }: FiguresProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline justify="flex-end" style={styles.underFigures}>
      <ExportButton
        {...table}
        params={{ id, table: 'figures' }}
        title={t('reports.course.figures')}
        label={t('reports.course.exportFigures')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  underFigures: { marginVertical: -space.md },
});
