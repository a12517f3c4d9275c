import { instantInput } from '@lectern/core/contract/fields';
import type { RosterEntry } from '@lectern/core/contract/grading';
import { hasPassed } from '@lectern/core/rules/deadlines';
import { daysLater } from '@lectern/core/rules/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { FormSheet } from '@/platform/form-sheet';
import { useFormat } from '@/platform/format';
import { useApiForm } from '@/platform/forms';
import { InstantField } from '@/platform/instant-field';
import { useMe } from '@/platform/sign-in';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const QUICK_DAYS = [1, 7];

interface Props {
  assessmentId: string;
  /** Everyone else's. */
  deadline: string;
  person: RosterEntry;
  onClose: () => void;
}

export function ExtensionSheet({ assessmentId, deadline, person, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMe().institution;
  const isLater = (instant: string): boolean => new Date(instant) > new Date(deadline);
  const current = person.extendedTo && isLater(person.extendedTo) ? person.extendedTo : deadline;

  const tooEarly = t('grading.extension.tooEarly', { time: format.dateTime(deadline) });
  const form = useApiForm({
    schema: z.object({ extendedTo: instantInput.refine(isLater, tooEarly) }),
    defaultValues: { extendedTo: current },
    submit: (values) =>
      api.grading.setAllowance({ id: assessmentId, memberId: person.id, ...values }),
    confirmation: t('grading.extension.confirmation'),
    onSuccess: onClose,
  });
  const chosen = useWatch({ control: form.control, name: 'extendedTo' }) || current;

  function addDays(days: number): void {
    const later = daysLater(chosen, days, timeZone).toISOString();
    form.setValue('extendedTo', later, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('grading.extension.title')}
      form={form}
      submitLabel={t('grading.extension.submit')}
      onClose={onClose}
    >
      <Text>
        {t('grading.extension.current', { name: person.name, time: format.dateTime(current) })}
      </Text>
      <Inline gap="sm">
        {QUICK_DAYS.map((count) => (
          <Chip
            key={count}
            label={t('grading.extension.days', { count })}
            onPress={() => addDays(count)}
          />
        ))}
      </Inline>
      <InstantField
        control={form.control}
        name="extendedTo"
        label={t('grading.extension.label')}
        timeLabel={t('grading.time')}
      />
      {chosen !== current && hasPassed(new Date(chosen), serverNow()) && (
        <Notice message={t('grading.extension.passed')} />
      )}
    </FormSheet>
  );
}
