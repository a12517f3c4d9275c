import type { Entry } from '@lectern/core/rules/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntry } from '@/features/syllabus/describe-entry';
import { useFormat } from '@/platform/format';
import { Text } from '@/ui/text';
import { OutsideCard } from './outside-card';

/** Stands for an assessment in staff's preview, where no attempt can be made. */
export function PreviewedWork({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  return (
    <OutsideCard {...describeEntry(entry, useFormat())}>
      <Text align="center">{t('progress.viewer.workInPreview')}</Text>
    </OutsideCard>
  );
}
