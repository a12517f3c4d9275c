import { toWallClock } from '@lectern/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { Inline } from '@/ui/layout';
import { PickerSheet } from '@/ui/picker-sheet';
import { useIsWide } from '@/ui/use-is-wide';
import { describeDays, presetOf } from './days';
import { DropButton } from './drop-button';
import { PeriodPicker } from './period-picker';
import { useFilterWords, useReportedCourses } from './use-filter-words';
import { useReportFilter } from './use-report-filter';

const ALL = '';

/** The course, the period and the group, on one line at any width. */
export function FilterBar({ withoutGroups }: { withoutGroups?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { filter, setFilter } = useReportFilter();
  const { course } = useFilterWords(filter);
  const groups = useApiQuery(api.members.groups).data?.items ?? [];
  const [open, setOpen] = useState<'course' | 'period' | 'group'>();
  const close = (): void => setOpen(undefined);
  const today = toWallClock(serverNow(), useMe().institution.timeZone).day;
  const preset = presetOf(filter, today);

  return (
    <Inline gap="sm">
      <DropButton
        label={t('reports.filter.course')}
        value={course}
        icon={isWide ? 'library-outline' : undefined}
        onPress={() => setOpen('course')}
        style={!isWide && styles.course}
      />
      <DropButton
        label={t('reports.filter.period')}
        value={preset ? t(`reports.filter.presets.${preset}`) : describeDays(filter)}
        icon={isWide ? 'calendar-outline' : undefined}
        onPress={() => setOpen('period')}
      />
      {!withoutGroups && (groups.length > 0 || filter.group !== undefined) && (
        <DropButton
          label={t('reports.filter.group')}
          value={filter.group ?? t('reports.filter.allGroups')}
          icon={filter.group ? 'people' : 'people-outline'}
          iconOnly={!isWide}
          onPress={() => setOpen('group')}
        />
      )}
      {open === 'course' && <CoursePicker onClose={close} />}
      {open === 'period' && (
        <PeriodPicker days={filter} today={today} onChange={setFilter} onClose={close} />
      )}
      {open === 'group' && (
        <PickerSheet
          title={t('reports.filter.group')}
          options={[
            { value: ALL, label: t('reports.filter.allGroups') },
            ...groups.map(({ name, count }) => ({
              value: name,
              label: name,
              detail: t('reports.participantCount', { count }),
            })),
          ]}
          value={filter.group ?? ALL}
          onChange={(group) => setFilter({ group: group || undefined })}
          onClose={close}
        />
      )}
    </Inline>
  );
}

export function CoursePicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { filter, setFilter } = useReportFilter();
  const options = (useReportedCourses() ?? []).map(({ id, title, startsAt }) => ({
    value: id,
    label: title,
    // Runs of one course share a title.
    detail: startsAt ? t('reports.filter.since', { day: format.date(startsAt) }) : undefined,
  }));
  return (
    <PickerSheet
      title={t('reports.filter.course')}
      options={[{ value: ALL, label: t('reports.filter.allCourses') }, ...options]}
      value={filter.courseId ?? ALL}
      onChange={(courseId) => setFilter({ courseId: courseId || undefined })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  course: { flexGrow: 1, flexBasis: 120, minWidth: 120 },
});
