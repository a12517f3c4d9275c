import { zodResolver } from '@hookform/resolvers/zod';
import { dayInput } from '@lectern/core/contract/fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { presetNames, presetOf, presets, type Days } from './days';

const range = z.object({ from: dayInput, to: dayInput }).refine(({ from, to }) => from <= to, {
  path: ['to'],
  error: 'Choose an end that is not before the start.',
});

interface Props {
  days: Days;
  today: string;
  onChange: (days: Days) => void;
  onClose: () => void;
}

/** A ready-made period in one tap, or any two days. */
export function PeriodPicker({ days, today, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe().institution;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(range),
    defaultValues: { from: days.from ?? '', to: days.to ?? today },
  });

  function choose(chosen: Days): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet
      title={t('reports.filter.period')}
      onClose={onClose}
      footer={
        <Button label={t('reports.filter.apply')} onPress={() => void handleSubmit(choose)()} />
      }
    >
      <ChipGroup
        label={t('reports.filter.period')}
        options={presetNames.map((value) => ({
          value,
          label: t(`reports.filter.presets.${value}`),
        }))}
        value={presetOf(days, today)}
        onChange={(name) => choose(presets[name](today))}
      />
      <Section title={t('reports.filter.custom')} detail={t('reports.filter.zone', { timeZone })}>
        <DateField control={control} name="from" label={t('reports.filter.from')} />
        <DateField control={control} name="to" label={t('reports.filter.to')} />
      </Section>
    </Sheet>
  );
}
