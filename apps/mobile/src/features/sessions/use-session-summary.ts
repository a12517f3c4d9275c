import type { Session } from '@lectern/core/contract/sessions';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { sessionTypeLabel } from './labels';

/** "Live · Tue 2 Mar, 19:00 · 90 min". A session in a room names the room in place of its type. */
export function useSessionSummary({ type, location, startsAt, durationMin }: Session): string {
  const { t } = useTranslation();
  const format = useFormat();
  return [
    type === 'inPerson' && location ? location : sessionTypeLabel(type),
    startsAt && format.dateTime(startsAt),
    t('sessions.minutes', { count: durationMin }),
  ]
    .filter(Boolean)
    .join(' · ');
}
