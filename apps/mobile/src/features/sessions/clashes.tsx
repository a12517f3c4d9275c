import { booking, type Booking, type Clash } from '@lectern/core/contract/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Notice } from '@/ui/notice';
import { useStaffDates } from './use-staff-dates';

const PAUSE_MS = 300;
const LISTED = 4;

type DatedClash = Clash & { startsAt: string };

/** Asks the server once typing pauses. Bookings that are still incomplete are left out. */
export function useClashes(courseId: string, drafts: unknown[]): DatedClash[] {
  const typed = JSON.stringify(drafts.flatMap((draft) => booking.safeParse(draft).data ?? []));
  const [settled] = useDebounce(typed, PAUSE_MS);

  const bookings = JSON.parse(settled) as Booking[];
  const { data } = useApiQuery(
    api.sessions.findClashes,
    { id: courseId, bookings },
    { enabled: bookings.length > 0, staleTime: 0 },
  );
  return (data?.items ?? []).flatMap((clash) => {
    const startsAt = bookings[clash.index]?.startsAt;
    return startsAt ? { ...clash, startsAt } : [];
  });
}

export function ClashNotice({ clashes }: { clashes: DatedClash[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useStaffDates();
  if (clashes.length === 0) return null;

  const lines: string[] = clashes.slice(0, LISTED).map(({ what, name, courseTitle, startsAt }) =>
    t(`sessions.clashes.${what}`, {
      date: dates.date(startsAt),
      name,
      course: courseTitle ?? t('sessions.clashes.otherCourse'),
    }),
  );
  const unlisted = clashes.length - LISTED;
  if (unlisted > 0) lines.push(t('sessions.clashes.more', { count: unlisted }));
  return <Notice tone="warning" message={t('sessions.clashes.title')} detail={lines.join('\n')} />;
}
