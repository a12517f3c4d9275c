import { newRunFields } from '@lectern/core/contract/copies';
import type { StaffCourse } from '@lectern/core/contract/courses';
import { layOutRun, suggestStart } from '@lectern/core/rules/new-run';
import { weekdayOf } from '@lectern/core/rules/schedule';
import { toWallClock } from '@lectern/core/rules/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStaffDates } from '@/features/sessions/use-staff-dates';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import type { Formats } from '@/platform/format';
import { FormError, useApiForm } from '@/platform/forms';
import { useZoneHint } from '@/platform/instant-field';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Columns, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useIsWide } from '@/ui/use-is-wide';
import { WeekdaysInput } from '@/ui/weekdays-field';
import { listChanges, type DateChange } from './date-changes';
import { DatesTable } from './dates-table';

const timing = newRunFields.omit({ title: true });

export function RunAgainScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id });
  return (
    <QueryScreen query={query} title={t('copies.runAgain')} back={`/courses/${id}/edit`}>
      {(course) => course.view === 'staff' && <RunAgain course={course} />}
    </QueryScreen>
  );
}

function RunAgain({ course }: { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const zoneHint = useZoneHint();
  const { timeZone } = useMe().institution;
  const format = useStaffDates();

  const form = useApiForm({
    schema: newRunFields,
    defaultValues: { title: course.title, startsOn: suggestStart(course, serverNow(), timeZone) },
    submit: (values) => api.copies.runAgain({ id: course.id, ...values }),
    confirmation: t('copies.copied'),
    onSuccess: (copy) => router.replace(`/courses/${copy.id}/edit`),
  });
  useLeaveGuard(form.unsaved);

  const { control } = form;
  const startsOn = useWatch({ control, name: 'startsOn' });
  const weekdays = useController({ control, name: 'weekdays' });
  const run = timing.safeParse({ startsOn, weekdays: weekdays.field.value }).data;
  const changes = run && listChanges(course, layOutRun(course, run, timeZone));
  const lessons = changes?.filter(({ event }) => event === 'starts') ?? [];
  const lessonDays = lessons.map(({ after }) => weekdayOf(toWallClock(after, timeZone).day));

  const finish = (
    <>
      {changes && <Summary lessons={lessons} format={format} />}
      <FormError error={form.error} />
      <Button label={t('copies.submit')} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen
      title={t('copies.runAgain')}
      subtitle={course.title}
      back={`/courses/${course.id}/edit`}
      footer={!isWide && finish}
    >
      <Columns weights={[2, 3]}>
        <Stack gap="lg">
          <TextField control={control} name="title" label={t('copies.title')} />
          <DateField control={control} name="startsOn" label={t('copies.startsOn')} />
          {course.sessions.some(({ type }) => type !== 'archive') && (
            <WeekdaysInput
              label={t('copies.weekdays')}
              hint={t('copies.weekdaysHint')}
              error={weekdays.fieldState.error?.message}
              // Until one is touched, the chips show where the start date puts the lessons.
              value={weekdays.field.value ?? lessonDays}
              onChange={weekdays.field.onChange}
            />
          )}
          <Notice tone="neutral" icon="copy-outline" message={t('copies.leftOut')} />
          {isWide && finish}
        </Stack>
        <Section title={t('copies.dates')} detail={zoneHint}>
          {!changes && <Notice message={t('copies.chooseStart')} />}
          {changes?.length === 0 && <Notice message={t('copies.noDates')} />}
          {changes?.[0] && changes[0].after < serverNow() && (
            <Notice tone="warning" message={t('copies.inThePast')} />
          )}
          {changes?.[0] && <DatesTable changes={changes} format={format} />}
        </Section>
      </Columns>
    </Screen>
  );
}

function Summary({ lessons, format }: { lessons: DateChange[]; format: Formats }): ReactNode {
  const { t } = useTranslation();
  const [first, last] = [lessons[0], lessons.at(-1)].map((one) => one && format.date(one.after));
  return (
    <Text aria-live="polite" variant="strong" align="center">
      {first && last
        ? t('copies.summary', { count: lessons.length, first, last })
        : t('copies.summaryNoSessions')}
    </Text>
  );
}
