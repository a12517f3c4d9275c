import { groupBy } from '@lectern/core/rules/lists';
import { placeInWeeks } from '@lectern/core/rules/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/platform/sign-in';
import { Card, cardSurface } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, sizes, space, tones } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Planned } from './defaults';
import { sessionIcons } from './labels';
import type { SeriesDate } from './series-form';
import { useStaffDates } from './use-staff-dates';

interface Props {
  course: Planned;
  dates: SeriesDate[];
  /** The starts, as ISO 8601, at which something would be booked twice. */
  clashing: Set<string>;
  onToggle: (day: string) => void;
}

export function SeriesPreview({ course, dates, clashing, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe().institution;
  if (dates.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('sessions.series.noDates')}
        message={t('sessions.series.noDatesMessage')}
      />
    );
  }

  const places = placeInWeeks(dates, course.sessions, timeZone);

  function nameOf(inWeek: SeriesDate[]): string | undefined {
    const place = inWeek.map(({ day }) => places.get(day)).find(Boolean);
    if (!place) return t('sessions.series.weekOff');
    if ('number' in place) return t('sessions.series.week', place);
    return course.sections.find(({ id }) => id === place.sectionId)?.title;
  }

  return (
    <Card>
      {[...groupBy(dates, ({ week }) => week)].map(([week, inWeek]) => (
        <Inline key={week} gap="sm">
          <Text variant="detail" numberOfLines={2} style={styles.week}>
            {nameOf(inWeek)}
          </Text>
          <Inline grow wrap gap="sm">
            {inWeek.map((date) => (
              <DateToggle
                key={date.day}
                date={date}
                clashes={clashing.has(date.startsAt.toISOString())}
                onPress={() => onToggle(date.day)}
              />
            ))}
          </Inline>
        </Inline>
      ))}
    </Card>
  );
}

interface ToggleProps {
  date: SeriesDate;
  clashes: boolean;
  onPress: () => void;
}

function DateToggle({
  date: { startsAt, slot, skipped },
  clashes,
  onPress,
}: ToggleProps): ReactNode {
  const { t } = useTranslation();
  const format = useStaffDates();
  const date = format.date(startsAt);
  const keptTone = clashes ? 'warning' : 'default';
  const keptIcon = clashes ? 'warning-outline' : sessionIcons[slot.type];
  const tone = skipped ? 'muted' : keptTone;
  return (
    <Touchable
      role="checkbox"
      aria-checked={!skipped}
      aria-label={clashes ? t('sessions.series.clashing', { date }) : date}
      onPress={onPress}
      style={[
        cardSurface(true),
        styles.date,
        clashes && styles.clashing,
        skipped && styles.skipped,
      ]}
    >
      <Icon name={skipped ? 'close-outline' : keptIcon} size={16} tone={tone} />
      <Text variant="detail" tone={tone} style={[styles.words, skipped && styles.struck]}>
        {format.weekday(startsAt)} {format.dayAndMonth(startsAt)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { width: 58 },
  date: {
    flexGrow: 1,
    flexBasis: 112,
    minHeight: sizes.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  clashing: { backgroundColor: tones.warning.ground, borderColor: tones.warning.border },
  skipped: { backgroundColor: colors.transparent, borderColor: colors.bar, borderStyle: 'dashed' },
  words: { flexShrink: 1, fontWeight: '600' },
  struck: { textDecorationLine: 'line-through' },
});
