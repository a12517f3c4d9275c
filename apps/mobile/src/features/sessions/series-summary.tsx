import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { weekdayName } from '@/ui/weekdays-field';
import type { SeriesDate } from './series-form';
import { useStaffDates } from './use-staff-dates';

export function SeriesSummary({
  dates,
  clashCount,
}: {
  dates: SeriesDate[];
  clashCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const format = useStaffDates();
  const kept = dates.filter(({ skipped }) => !skipped);
  const [first, last] = [kept[0], kept.at(-1)];
  if (!first || !last) return null;

  const weekdays = [...new Set(kept.map(({ slot }) => slot.weekday))].sort();
  const skippedCount = dates.length - kept.length;
  const details = [
    t('sessions.series.span', {
      from: format.date(first.startsAt),
      to: format.date(last.startsAt),
    }),
    skippedCount > 0 && t('sessions.series.skipped', { count: skippedCount }),
  ];
  return (
    <Card aria-live="polite" style={styles.box}>
      <Text variant="strong">
        {t('sessions.series.rhythm', {
          days: weekdays.map((weekday) => weekdayName(weekday, 'short')).join(', '),
          time: first.slot.time,
        })}
      </Text>
      <Text variant="detail">{details.filter(Boolean).join(' · ')}</Text>
      {clashCount > 0 && (
        <Text variant="detail" tone="warning">
          {t('sessions.series.clashCount', { count: clashCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingVertical: space.md },
});
