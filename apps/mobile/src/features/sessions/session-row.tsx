import type { Session } from '@lectern/core/contract/sessions';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { sessionIcons, sessionTitle, sessionTypeLabel } from './labels';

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

type Props = Pick<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'> & { session: Session };

export function SessionRow({ session, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      inner
      icon={sessionIcons[session.type]}
      title={sessionTitle(session)}
      detail={useSessionSummary(session)}
      badge={session.status === 'cancelled' && <Badge tone="bad" label={t('sessions.cancelled')} />}
    />
  );
}
