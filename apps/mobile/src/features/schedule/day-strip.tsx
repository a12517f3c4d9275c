import type { ScheduleEntry } from '@lectern/core/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { cardSurface } from '@/ui/card';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space, tones } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';
import { Touchable } from '@/ui/touchable';
import { isCancelled, startOf, type ScheduleDay } from './week';

const MOST_DOTS = 3;
const DAY_INSET = 2;

interface Props {
  days: ScheduleDay[];
  chosen: string;
  today: string;
  onChoose: (day: string) => void;
}

function dotColor(entry: ScheduleEntry): string {
  if (isCancelled(entry)) return colors.bar;
  return entry.kind === 'session' ? colors.accent : tones.warning.text;
}

export function DayStrip({ days, chosen, today, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { primary, primaryEdge, onPrimary } = useTheme();
  // On the narrowest phones, seven thumbs' widths reach into the gutters.
  const spare = useWindowDimensions().width - 2 * space.xl - days.length * sizes.tap;
  const marginHorizontal = Math.min(-DAY_INSET, spare / 2);

  return (
    <View
      role="tablist"
      aria-label={t('schedule.days')}
      style={[styles.strip, { marginHorizontal }]}
    >
      {days.map(({ day, entries }) => {
        const isChosen = day === chosen;
        const date = format.longDate(startOf(day));
        return (
          <Touchable
            key={day}
            role="tab"
            aria-selected={isChosen}
            skipsTab={!isChosen}
            aria-label={
              entries.length > 0 ? t('schedule.busyDay', { date, count: entries.length }) : date
            }
            onPress={() => onChoose(day)}
            style={styles.target}
          >
            <View
              style={[
                cardSurface(),
                styles.day,
                (isChosen || day === today) && { borderColor: primaryEdge },
                isChosen && { backgroundColor: primary },
              ]}
            >
              <Text
                variant="detail"
                tone={isChosen ? 'onPrimary' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {format.weekday(startOf(day))}
              </Text>
              <Text
                variant="section"
                tone={isChosen ? 'onPrimary' : 'default'}
                maxFontSizeMultiplier={1.3}
              >
                {Number(day.slice(-2))}
              </Text>
              <View style={styles.dots}>
                {entries.slice(0, MOST_DOTS).map((entry) => (
                  <View
                    key={entry.id}
                    style={[
                      styles.dot,
                      { backgroundColor: isChosen ? onPrimary : dotColor(entry) },
                    ]}
                  />
                ))}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  target: { flex: 1, paddingHorizontal: DAY_INSET, borderRadius: radius.card },
  day: { alignItems: 'center', paddingVertical: space.sm },
  dots: { flexDirection: 'row', gap: 3, height: 6, marginTop: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
