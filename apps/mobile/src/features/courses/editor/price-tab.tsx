import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { currencyOptions } from '@/platform/currency-options';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { NumberField } from '@/ui/number-field';
import { SelectField } from '@/ui/select-field';
import { PriceField } from '../course-fields';
import type { TabProps } from './tab-props';

export function PriceTab({ course, control }: TabProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <PriceField control={control} />
      <SelectField
        control={control}
        name="currency"
        label={t('courses.fields.currency')}
        options={currencyOptions}
      />
      <NumberField
        control={control}
        name="capacity"
        label={t('courses.fields.capacity')}
        hint={t('courses.fields.capacityHint')}
        suffix={t('courses.fields.seats')}
      />
      {Boolean(course.seatsTaken) && <Notice message={t('courses.editor.priceIsFrozen')} />}
    </Stack>
  );
}
