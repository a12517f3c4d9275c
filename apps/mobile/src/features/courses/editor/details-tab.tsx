import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/ui/layout';
import { MarkdownField } from '@/ui/markdown-field';
import { TitleAndModeFields } from '../course-fields';
import { CoverField } from './cover-field';
import { OutcomesField } from './outcomes-field';
import type { TabProps } from './tab-props';
import { TrainersField } from './trainers-field';

export function DetailsTab({ course, control, disabled }: TabProps): ReactNode {
  const { t } = useTranslation();
  const field = { control, disabled };
  return (
    <Stack gap="xl">
      <TitleAndModeFields {...field} />
      <CoverField {...field} />
      <TrainersField {...field} course={course} />
      <MarkdownField
        {...field}
        name="description"
        label={t('courses.fields.description')}
        hint={t('courses.fields.descriptionHint')}
      />
      <OutcomesField {...field} />
    </Stack>
  );
}
