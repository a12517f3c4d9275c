import type { Series } from '@lectern/core/contract/sessions';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, Stack } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { useField } from '@/ui/use-field';
import { weekdayName, WeekdaysInput } from '@/ui/weekdays-field';
import type { Planned } from './defaults';
import { sessionTypeLabel } from './labels';
import { withWeekdays, type SeriesDay, type SeriesValues } from './series-form';

const TYPES = ['live', 'inPerson'] as const;

interface Props {
  control: Control<SeriesValues, unknown, Series>;
  mode: Planned['mode'];
}

/** The weekdays of a series and, for each one chosen, whether it is live or in person. */
export function SeriesDaysField({ control, mode }: Props): ReactNode {
  const { t } = useTranslation();
  const field = useField<SeriesDay[], SeriesValues, Series>({ control, name: 'days' });
  const days = field.value ?? [];

  function change(changed: SeriesDay): void {
    field.onChange(days.map((day) => (day.weekday === changed.weekday ? changed : day)));
  }

  return (
    <Stack>
      <WeekdaysInput
        label={t('sessions.series.days')}
        value={days.map(({ weekday }) => weekday)}
        error={field.error}
        onChange={(weekdays) => field.onChange(withWeekdays(days, weekdays, mode))}
      />
      {days.map(({ weekday, type }) => {
        const label = t('sessions.series.every', { weekday: weekdayName(weekday) });
        return (
          <Inline key={weekday} wrap>
            <Text variant="strong" style={styles.name}>
              {label}
            </Text>
            <Segmented
              label={label}
              options={TYPES.map((value) => ({ value, label: sessionTypeLabel(value) }))}
              value={type}
              onChange={(chosen) => change({ weekday, type: chosen })}
              style={styles.types}
            />
          </Inline>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 100 },
  // Under the name, once large text leaves less than this beside it.
  types: { flexGrow: 1, flexBasis: 230 },
});
