import type { ScheduleEntry } from '@lectern/core/contract/schedule';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { Card, cardSurface } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';
import { useEntryLook } from './use-entry-look';
import { dayOf, isCancelled, startOf, type ScheduleDay } from './week';

/** A column for each day of the week. */
export function WeekGrid({ days, now }: { days: ScheduleDay[]; now: Date }): ReactNode {
  const format = useFormat();
  const { primary } = useTheme();
  return (
    <Inline align="stretch" gap="xs">
      {days.map(({ day, entries }) => {
        const isToday = day === dayOf(now);
        return (
          <View
            key={day}
            role="group"
            aria-label={format.longDate(startOf(day))}
            style={[cardSurface(), styles.column]}
          >
            <View style={[styles.head, isToday && { backgroundColor: primary }]}>
              <Text variant="label" tone={isToday ? 'onPrimary' : 'muted'}>
                {format.weekday(startOf(day))}
              </Text>
              <Text variant="cardTitle" tone={isToday ? 'onPrimary' : 'default'}>
                {format.dayAndMonth(startOf(day))}
              </Text>
            </View>
            {entries.map((entry) => (
              <EntryCard key={entry.id} entry={entry} now={now} />
            ))}
          </View>
        );
      })}
    </Inline>
  );
}

function EntryCard({ entry, now }: { entry: ScheduleEntry; now: Date }): ReactNode {
  const format = useFormat();
  const { title, icon, detail, badge, open } = useEntryLook(entry, now);
  return (
    <Card inner onPress={open} style={styles.entry}>
      <Inline wrap gap="xs">
        <Icon name={icon} size={16} />
        <Text variant="strong">{format.time(entry.at)}</Text>
      </Inline>
      <Text variant="strong" numberOfLines={3} style={isCancelled(entry) && styles.struck}>
        {title}
      </Text>
      <Text variant="detail" numberOfLines={2}>
        {entry.courseTitle}
      </Text>
      <Text variant="detail" numberOfLines={2}>
        {detail}
      </Text>
      {badge && <Badge {...badge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minHeight: 380, gap: space.xs, padding: space.xs },
  head: { alignItems: 'center', paddingVertical: space.sm, borderRadius: radius.inner },
  entry: { gap: space.xs, padding: space.sm },
  struck: { textDecorationLine: 'line-through' },
});
