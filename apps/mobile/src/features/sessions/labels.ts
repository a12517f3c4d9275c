import type { Session, SessionType } from '@lectern/core/contract/sessions';
import type { Formats } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import type { IconName } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';

export const sessionIcons: Record<SessionType, IconName> = {
  live: 'videocam-outline',
  inPerson: 'location-outline',
  archive: 'play-circle-outline',
};

export function sessionTypeLabel(type: SessionType): string {
  return i18n.t(`sessions.types.${type}`);
}

/** A session without a title is named after its type. */
export function sessionTitle({ title, type }: Pick<Session, 'title' | 'type'>): string {
  return title ?? i18n.t(`sessions.untitled.${type}`);
}

/** "Live · Tue 2 Mar, 19:00 · 90 min". A session in a room names the room in place of its type. */
export function sessionDetail(
  {
    type,
    location,
    startsAt,
    durationMin,
  }: Pick<Session, 'type' | 'location' | 'startsAt' | 'durationMin'>,
  format: Formats,
): string {
  return joinDetails(
    type === 'inPerson' && location ? location : sessionTypeLabel(type),
    startsAt && format.dateTime(startsAt),
    i18n.t('sessions.minutes', { count: durationMin }),
  );
}
