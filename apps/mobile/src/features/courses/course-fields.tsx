import { parsePrice } from '@lectern/core/rules/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { ChoiceField } from '@/ui/choice-field';
import { TextField } from '@/ui/text-field';
import type { CourseControl } from './course-form';
import { modeOptions } from './labels';

export function TitleAndModeFields(props: {
  control: CourseControl;
  autoFocus?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField {...props} name="title" label={t('courses.fields.title')} />
      <ChoiceField
        control={props.control}
        name="mode"
        label={t('courses.fields.mode')}
        options={modeOptions()}
      />
    </>
  );
}

/** Says under the box how the price was read, so that a slip shows before it is saved. */
export function PriceField(props: { control: CourseControl; onSubmit?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [price, currency] = useWatch({ control: props.control, name: ['price', 'currency'] });
  const priceMinor = parsePrice(price, currency);
  return (
    <TextField
      {...props}
      name="price"
      kind="decimal"
      label={t('courses.fields.price')}
      placeholder={t('courses.free')}
      suffix={currency}
      hint={
        priceMinor
          ? t('courses.fields.priceShown', { amount: format.money(priceMinor, currency) })
          : t('courses.fields.priceHint')
      }
    />
  );
}
