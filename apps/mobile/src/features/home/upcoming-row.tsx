import type { UpcomingSession } from '@lectern/core/contract/home';
import { roomState } from '@lectern/core/rules/room';
import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionTitle, sessionTypeLabel } from '@/features/sessions/labels';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { TimeBox } from '@/ui/time-box';

/** Leads into the room while that is open, and otherwise to the course. */
export function UpcomingRow({ session, now }: { session: UpcomingSession; now: Date }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { id, courseId, courseTitle, startsAt, location, type } = session;
  if (!startsAt) return null;

  const isToday = isSameDay(startsAt, now);
  const isOpen = roomState(session, now) === 'open';
  const place = (type === 'inPerson' && location) || sessionTypeLabel(type);
  const details = isToday ? [courseTitle, place] : [courseTitle, format.time(startsAt), place];

  return (
    <ListRow
      leading={
        isToday ? (
          <TimeBox caption={t('home.today')} label={format.time(startsAt)} />
        ) : (
          <TimeBox caption={format.weekday(startsAt)} label={format.dayAndMonth(startsAt)} />
        )
      }
      title={sessionTitle(session)}
      detail={details.join(' · ')}
      badge={isOpen && <Badge tone="good" label={t('home.roomOpen')} />}
      onPress={() =>
        router.push(isOpen && isOnline ? `/sessions/${id}/room` : `/courses/${courseId}`)
      }
    />
  );
}
