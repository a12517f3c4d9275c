import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card';
import { ScreenFrame } from '@/ui/screen-frame';
import { Text } from '@/ui/text';
import { ExportButton } from '../parts/export-button';
import type { Topic } from '../parts/how-button';
import { useFilterWords } from '../parts/use-filter-words';
import { filterParams } from '../parts/use-report-filter';

type Props = ComponentProps<typeof ExportButton> & { toolbar?: ReactNode; children: ReactNode };

/** The header of a list of the people behind a figure. Its CSV holds just those people. */
export function BehindFrame({ toolbar, children, ...table }: Props): ReactNode {
  const { summary } = useFilterWords(table.filter);
  return (
    <ScreenFrame
      title={table.title}
      subtitle={summary}
      back={{ pathname: '/reports', params: filterParams(table.filter) }}
      actions={<ExportButton inHeader {...table} />}
      toolbar={toolbar}
    >
      {children}
    </ScreenFrame>
  );
}

/** The figure that was pressed, and how it is worked out. */
export function Workings({ figure, topic }: { figure: string; topic: Topic }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading">{figure}</Text>
      <Text variant="subtitle">{t(`reports.how.${topic}.text`)}</Text>
    </Card>
  );
}
