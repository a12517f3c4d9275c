import { mondayOf } from '@lectern/core/rules/schedule';
import { addDaysTo } from '@lectern/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { api } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { DayStrip } from './day-strip';
import { EntryRow } from './entry-row';
import { FeedSheet } from './feed-sheet';
import { dayOf, daysOfWeek, periodOfWeek, startOf } from './week';
import { WeekGrid } from './week-grid';

/** Below this, seven columns beside the drawer are too narrow for a title. */
const WEEK_VIEW_FROM = 1100;

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(30_000);
  const isWide = useIsWide();
  const showsWeek = useWindowDimensions().width >= WEEK_VIEW_FROM;
  const [picked, setPicked] = useState<string>();
  const [isSubscribing, setSubscribing] = useState(false);
  const today = dayOf(now);
  const day = picked ?? today;
  const query = useApiQuery(api.schedule.list, periodOfWeek(day));
  const days = daysOfWeek(day, query.data?.items ?? []);
  const sync = {
    icon: 'sync-outline',
    label: t('schedule.feed.title'),
    onPress: () => setSubscribing(true),
  } as const;

  return (
    <Screen
      title={t('navigation.schedule')}
      actions={isWide ? <Button compact variant="secondary" {...sync} /> : <IconButton {...sync} />}
      toolbar={
        <>
          <WeekBar day={day} onChoose={setPicked} />
          {!showsWeek && <DayStrip days={days} chosen={day} today={today} onChoose={setPicked} />}
        </>
      }
      onRefresh={() => isOnline() && query.refetch()}
    >
      <QueryView query={query}>
        {({ items, nextAt }) => {
          const next = items.find(({ at }) => dayOf(at) > day)?.at ?? nextAt;
          const nothing = <Nothing inWeek={showsWeek} nextAt={next} onChoose={setPicked} />;
          if (showsWeek) return items.length > 0 ? <WeekGrid days={days} now={now} /> : nothing;

          const entries = items.filter(({ at }) => dayOf(at) === day);
          return (
            <Section title={format.longDate(startOf(day))}>
              {entries.length === 0 && nothing}
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} now={now} />
              ))}
            </Section>
          );
        }}
      </QueryView>
      {isSubscribing && <FeedSheet onClose={() => setSubscribing(false)} />}
    </Screen>
  );
}

/** `undefined` stands for today, whichever day that has become. */
type Choose = (day: string | undefined) => void;

function WeekBar({ day, onChoose }: { day: string; onChoose: Choose }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const monday = mondayOf(day);
  const unbroken = (date: string) => format.dayAndMonth(startOf(date)).replaceAll(' ', '\u00a0');
  return (
    <Inline gap="sm">
      <Stack grow>
        <Text variant="cardTitle" aria-live="polite">
          {t('schedule.week', {
            from: unbroken(monday),
            to: unbroken(addDaysTo(monday, 6)),
          })}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-back"
        label={t('schedule.previousWeek')}
        onPress={() => onChoose(addDaysTo(day, -7))}
      />
      <Button
        compact
        variant="secondary"
        label={t('schedule.today')}
        onPress={() => onChoose(undefined)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('schedule.nextWeek')}
        onPress={() => onChoose(addDaysTo(day, 7))}
      />
    </Inline>
  );
}

interface NothingProps {
  inWeek: boolean;
  nextAt: string | null;
  onChoose: Choose;
}

function Nothing({ inWeek, nextAt, onChoose }: NothingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const goToNext = (at: string) => ({
    label: t('schedule.goTo', { date: format.date(at) }),
    onPress: () => onChoose(dayOf(at)),
  });
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={inWeek ? t('schedule.freeWeek') : t('schedule.freeDay')}
      message={nextAt ? undefined : t('schedule.nothingAhead')}
      action={nextAt ? goToNext(nextAt) : undefined}
    />
  );
}
