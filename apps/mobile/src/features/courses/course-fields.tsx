import { parsePrice } from '@lectern/core/rules/money';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { ChoiceField } from '@/ui/choice-field';
import { TextField } from '@/ui/text-field';
import type { CourseBasics } from './course-form';
import { modeOptions } from './labels';

interface Props<Values extends CourseBasics, Output> {
  control: Control<Values, unknown, Output>;
  disabled?: boolean;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

/** react-hook-form cannot see that a form which extends the basics has their names. */
function basic<Values extends CourseBasics>(name: keyof CourseBasics): FieldPath<Values> {
  return name as FieldPath<Values>;
}

export function TitleAndModeFields<Values extends CourseBasics, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField {...props} name={basic<Values>('title')} label={t('courses.fields.title')} />
      <ChoiceField
        control={props.control}
        name={basic<Values>('mode')}
        label={t('courses.fields.mode')}
        options={modeOptions()}
        disabled={props.disabled}
      />
    </>
  );
}

/** Says under the box how the price was read, so that a slip shows before it is saved. */
export function PriceField<Values extends CourseBasics, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { price, currency } = useWatch({ control: props.control }) as CourseBasics;
  const priceMinor = parsePrice(price, currency);
  return (
    <TextField
      {...props}
      name={basic<Values>('price')}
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
