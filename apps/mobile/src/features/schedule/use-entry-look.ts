import { isStaff } from '@lectern/core/contract/route';
import type { ScheduleEntry } from '@lectern/core/contract/schedule';
import { isCheckInTime } from '@lectern/core/rules/register';
import { roomState } from '@lectern/core/rules/room';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { sessionDetail, sessionIcons, sessionTitle } from '@/features/sessions/labels';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { useMe } from '@/platform/sign-in';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

interface Look {
  title: string;
  icon: IconName;
  /** The place and length, what is due, or why it is cancelled. */
  detail: string;
  badge?: { label: string; tone: Tone };
  open: () => void;
}

const HANDED_IN = ['handedIn', 'late', 'graded'];

/** How an entry reads and where it leads, in the day's list and in the week alike. */
export function useEntryLook(entry: ScheduleEntry, now: Date): Look {
  const { t } = useTranslation();
  const teaches = isStaff(useMe().member.role);
  const format = useFormat();
  const isOnline = useIsOnline();
  const { id, at } = entry;

  if (entry.kind !== 'session') {
    const isDone = HANDED_IN.some((standing) => standing === entry.standing);
    return {
      title: entry.title,
      icon: entry.kind === 'exam' ? 'timer-outline' : 'create-outline',
      detail: t(`schedule.deadlines.${entry.kind}`),
      badge: isDone
        ? { tone: 'good', label: t('schedule.handedIn') }
        : { tone: 'warning', label: t('schedule.due') },
      open: () => router.push(`/items/${id}`),
    };
  }

  const { type, cancelReason } = entry;

  const look: Look = {
    title: sessionTitle(entry),
    icon: sessionIcons[type],
    detail: cancelReason ?? sessionDetail({ ...entry, startsAt: null }, format),
    open: () => router.push(teaches ? `/sessions/${id}/edit` : `/items/${id}`),
  };
  if (entry.status === 'cancelled') {
    return { ...look, badge: { tone: 'bad', label: t('sessions.cancelled') } };
  }
  if (teaches && type === 'inPerson' && isCheckInTime(entry, now)) {
    return {
      ...look,
      badge: { tone: 'good', label: t('attendance.checkIn') },
      open: () => router.push(`/sessions/${id}/register`),
    };
  }
  if (!isOnline || roomState({ ...entry, startsAt: at }, now) !== 'open') return look;
  return {
    ...look,
    badge: { tone: 'good', label: t('home.roomOpen') },
    open: () => router.push(`/sessions/${id}/room`),
  };
}
