import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useIsTyping } from '@/ui/use-is-typing';
import { useIsWide } from '@/ui/use-is-wide';
import { weekdayName } from '@/ui/weekdays-field';
import type { SeriesDate } from './series-form';
import { useStaffDates } from './use-staff-dates';

interface Props {
  dates: SeriesDate[];
  clashCount: number;
}

/** The summary box with the form's button. On a phone it gives its room to the keyboard. */
export function SeriesSummary({ children, ...box }: Props & { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const isTyping = useIsTyping();
  if (!isWide) {
    return (
      <Stack>
        {!isTyping && <SummaryBox {...box} />}
        {children}
      </Stack>
    );
  }
  return (
    <Inline gap="xxl">
      <Stack grow>
        <SummaryBox {...box} />
      </Stack>
      <Stack grow>{children}</Stack>
    </Inline>
  );
}

function SummaryBox({ dates, clashCount }: Props): ReactNode {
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
      <Text variant="detail">{joinDetails(...details)}</Text>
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
