import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { TitleAndModeFields } from '../course-fields';
import type { TabProps } from './tab-props';

export function DetailsTab({ control }: TabProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <TitleAndModeFields control={control} />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('courses.fields.description')}
        hint={t('courses.fields.descriptionHint')}
      />
    </Stack>
  );
}
