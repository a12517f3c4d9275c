import type { CourseSummary } from '@lectern/core/contract/courses';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { FormSheet } from '@/platform/form-sheet';
import { useFormat } from '@/platform/format';
import { FormError, useApiForm } from '@/platform/forms';
import { useApiQuery } from '@/platform/queries';
import { ChoiceField } from '@/ui/choice-field';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/overlay-provider';
import { SelectField } from '@/ui/select-field';
import { SwitchField } from '@/ui/switch-field';
import { TextField } from '@/ui/text-field';
import { enrolForm, METHODS, priceOf, TERMS } from './enrol-form';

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
  const form = useApiForm({
    schema: enrolForm(courses),
    defaultValues: { courseId: '', terms: 'paid', price: '', method: 'cash', excuseEarlier: true },
    submit: (values) => api.desk.enrol({ ...values, memberIds }),
    onSuccess(counts) {
      toast(t(counts.skipped ? 'desk.enrol.doneWithSkipped' : 'desk.enrol.done', counts));
      onClose();
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const course = courses.find(({ id }) => id === values.courseId);
  const priceMinor = course && priceOf(course, values);

  function describe({ startsAt, priceMinor: price, currency, seatsLeft }: CourseSummary): string {
    const seats = seatsLeft !== null && t('desk.enrol.seatsLeft', { count: seatsLeft });
    const cost = price > 0 ? format.money(price, currency) : t('desk.enrol.free');
    return [startsAt && format.date(startsAt), cost, seats].filter(Boolean).join(' · ');
  }

  return (
    <FormSheet
      title={t('desk.enrol.title', { count: memberIds.length })}
      form={form}
      submitLabel={t('desk.enrol.submit')}
      onClose={onClose}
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
    </FormSheet>
  );
}
