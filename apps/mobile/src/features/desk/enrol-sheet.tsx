import type { CourseSummary } from '@lectern/core/contract/courses';
import type { DeskEnrollment } from '@lectern/core/contract/desk';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { FormError, useApiForm } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/overlay-provider';
import { SelectField } from '@/ui/select-field';
import { Sheet } from '@/ui/sheet';
import { SwitchField } from '@/ui/switch-field';
import { TextField } from '@/ui/text-field';
import { enrolForm, METHODS, priceOf, TERMS } from './enrol-form';
import { EnrolOutcome } from './enrol-outcome';

interface Props {
  memberIds: string[];
  onClose: () => void;
}

/** Enrols people in one course, at its price, at an agreed one, or free. */
export function EnrolSheet({ memberIds, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const now = useNow(60_000);
  const query = useApiQuery(api.courses.list, { status: 'published', limit: 1000 });
  const courses = query.data?.items ?? [];
  const [outcome, setOutcome] = useState<DeskEnrollment>();
  const form = useApiForm({
    schema: enrolForm(courses),
    defaultValues: { courseId: '', terms: 'paid', price: '', method: 'cash', excuseEarlier: true },
    submit: (values) => api.desk.enrol({ ...values, memberIds }),
    onSuccess(result) {
      const { enrolled, skipped, alreadyPaid } = result;
      if (skipped + alreadyPaid > 0) return setOutcome(result);
      toast(t('desk.enrol.done', { enrolled }));
      onClose();
    },
  });
  const leave = useLeaveGuard(form.unsaved);
  const { control } = form;
  const values = useWatch({ control });
  const course = courses.find(({ id }) => id === values.courseId);
  const priceMinor = course && priceOf(course, values);

  function describe({ startsAt, priceMinor: price, currency, seatsLeft }: CourseSummary): string {
    const seats = seatsLeft !== null && t('desk.enrol.seatsLeft', { count: seatsLeft });
    const cost = price > 0 ? format.money(price, currency) : t('desk.enrol.free');
    return [startsAt && format.date(startsAt), cost, seats].filter(Boolean).join(' · ');
  }

  // Both steps are the same `Sheet`, since iOS cannot present one modal while another closes.
  if (outcome) {
    return (
      <Sheet
        title={t('desk.enrol.outcome', { enrolled: outcome.enrolled, count: memberIds.length })}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <EnrolOutcome outcome={outcome} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('desk.enrol.title', { count: memberIds.length })}
      onClose={() => leave(onClose)}
      footer={<Button label={t('desk.enrol.submit')} busy={form.busy} onPress={form.submit} />}
    >
      <FormError error={query.error} />
      {query.isSuccess && courses.length === 0 && <Notice message={t('desk.enrol.noCourses')} />}
      <SelectField
        control={control}
        name="courseId"
        label={t('desk.enrol.course')}
        hint={course && describe(course)}
        options={courses.map((each) => ({
          value: each.id,
          label: each.title,
          detail: describe(each),
        }))}
      />
      {course && course.priceMinor > 0 && (
        <>
          <ChoiceField
            control={control}
            name="terms"
            label={t('desk.enrol.terms')}
            options={TERMS.map((value) => ({ value, label: t(`desk.enrol.${value}`) }))}
          />
          {values.terms === 'agreed' && (
            <TextField
              control={control}
              name="price"
              kind="decimal"
              label={t('desk.enrol.price', { currency: course.currency })}
            />
          )}
          {values.terms !== 'free' && (
            <ChoiceField
              control={control}
              name="method"
              label={t('desk.enrol.method')}
              hint={
                priceMinor
                  ? t('desk.enrol.records', { amount: format.money(priceMinor, course.currency) })
                  : undefined
              }
              options={METHODS.map((value) => ({ value, label: t(`desk.enrol.${value}`) }))}
            />
          )}
        </>
      )}
      {course?.startsAt && new Date(course.startsAt) <= now && (
        <SwitchField control={control} name="excuseEarlier" label={t('desk.enrol.excuse')} />
      )}
      <FormError error={form.error} />
    </Sheet>
  );
}
