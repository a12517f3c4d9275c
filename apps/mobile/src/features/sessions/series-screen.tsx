import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { FormError, useApiForm } from '@/platform/forms';
import { useZoneHint } from '@/platform/instant-field';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { DateField, TimeField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { Columns, Inline, Stack } from '@/ui/layout';
import { NumberField } from '@/ui/number-field';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchField } from '@/ui/switch-field';
import { ClashNotice, useClashes } from './clashes';
import type { Planned } from './defaults';
import { SeriesDaysField } from './series-days-field';
import { datesOf, hasType, seriesForm, suggestedSeries } from './series-form';
import { SeriesPreview } from './series-preview';
import { SeriesSummary } from './series-summary';
import { DurationField, LocationField, MeetingLinkField } from './shared-fields';

export function SeriesScreen({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id: courseId });
  return (
    <QueryScreen query={query} title={t('sessions.series.title')} back="/courses">
      {(course) => <SeriesForm course={course} />}
    </QueryScreen>
  );
}

function SeriesForm({ course }: { course: Planned }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe().institution;
  const zoneHint = useZoneHint();
  const syllabus = `/courses/${course.id}/edit` as const;

  const form = useApiForm({
    schema: seriesForm,
    defaultValues: suggestedSeries(course, timeZone, serverNow()),
    submit: (series) => api.sessions.createSeries({ id: course.id, ...series }),
    confirmation: t('sessions.series.added'),
    onSuccess: () => router.dismissTo(syllabus),
  });
  useLeaveGuard(form.unsaved);
  const { control, setValue } = form;
  const [days, startsOn, weeks, time, skip, durationMin, location] = useWatch({
    control,
    name: ['days', 'startsOn', 'weeks', 'time', 'skip', 'durationMin', 'location'],
  });

  const dates = datesOf({ days, startsOn, weeks, time, skip }, timeZone);
  const kept = new Set(dates.flatMap((date) => (date.skipped ? [] : date.startsAt.toISOString())));
  // Skipped dates are checked too, so that a tap in the preview needs no new answer.
  const bookings = dates.map(({ slot: { type }, startsAt }) => ({
    type,
    startsAt: startsAt.toISOString(),
    durationMin,
    location,
  }));
  const clashes = useClashes(course.id, bookings).filter(({ startsAt }) => kept.has(startsAt));
  const clashing = new Set(clashes.map(({ startsAt }) => startsAt));

  function toggle(day: string): void {
    const toggled = skip.includes(day) ? skip.filter((each) => each !== day) : [...skip, day];
    setValue('skip', toggled, { shouldDirty: true });
  }

  return (
    <Screen
      title={t('sessions.series.title')}
      subtitle={course.title}
      back={syllabus}
      footer={
        <>
          <FormError error={form.error} />
          <SeriesSummary dates={dates} clashCount={clashing.size}>
            <Button
              label={
                kept.size > 0
                  ? t('sessions.series.add', { count: kept.size })
                  : t('sessions.series.addUncounted')
              }
              busy={form.busy}
              onPress={form.submit}
            />
          </SeriesSummary>
        </>
      }
    >
      <Columns gap="xxl">
        <Stack gap="lg">
          <SeriesDaysField control={control} mode={course.mode} />
          <Field hint={zoneHint}>
            <Inline align="flex-start">
              <TimeField grow control={control} name="time" label={t('sessions.editor.time')} />
              <DurationField grow control={control} name="durationMin" />
            </Inline>
          </Field>
          <Inline align="flex-start">
            <DateField grow control={control} name="startsOn" label={t('sessions.series.from')} />
            <NumberField grow control={control} name="weeks" label={t('sessions.series.weeks')} />
          </Inline>
          {hasType(days, 'inPerson') && <LocationField control={control} name="location" />}
          {hasType(days, 'live') && <MeetingLinkField control={control} name="meetingUrl" />}
          <SwitchField
            control={control}
            name="weekSections"
            label={t('sessions.series.sections')}
            detail={t('sessions.series.sectionsDetail')}
          />
        </Stack>
        <Section title={t('sessions.series.preview')} detail={t('sessions.series.previewDetail')}>
          <SeriesPreview course={course} dates={dates} clashing={clashing} onToggle={toggle} />
          <ClashNotice clashes={clashes} />
        </Section>
      </Columns>
    </Screen>
  );
}
