import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { currencyOptions } from '@/platform/currency-options';
import { useMe } from '@/platform/sign-in';
import { DateField } from '@/ui/date-field';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { NumberField } from '@/ui/number-field';
import { SelectField } from '@/ui/select-field';
import { PriceField } from '../course-fields';
import type { TabProps } from './tab-props';

export function PriceTab({ course, control, disabled }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe().institution;
  const field = { control, disabled };
  return (
    <Stack gap="xl">
      <PriceField {...field} />
      <SelectField
        {...field}
        name="currency"
        label={t('courses.fields.currency')}
        options={currencyOptions}
      />
      {Boolean(course.seatsTaken) && <Notice message={t('courses.editor.priceIsFrozen')} />}
      <NumberField
        {...field}
        name="capacity"
        label={t('courses.fields.capacity')}
        hint={t('courses.fields.capacityHint')}
        suffix={t('courses.fields.seats')}
      />
      <DateField
        {...field}
        nullable
        name="salesCloseOn"
        label={t('courses.fields.salesClose')}
        hint={t('courses.fields.salesCloseHint', { zone: timeZone })}
      />
    </Stack>
  );
}
