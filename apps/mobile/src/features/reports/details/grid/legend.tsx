import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@/ui/layout';
import type { Mark } from './columns';
import { MarkView } from './mark-view';

export function Legend({ marks }: { marks: readonly Mark[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="sm" role="group" aria-label={t('reportDetails.grid.legend')}>
      {marks.map((mark) => (
        <MarkView key={mark.spoken} mark={{ ...mark, text: mark.spoken }} />
      ))}
    </Inline>
  );
}
