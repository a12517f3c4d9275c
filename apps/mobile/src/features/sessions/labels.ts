import type { Session, SessionType } from '@lectern/core/contract/sessions';
import { i18n } from '@/platform/i18n';
import type { IconName } from '@/ui/icon';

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
