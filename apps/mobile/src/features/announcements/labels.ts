import type { Announcement } from '@lectern/core/contract/announcements';
import type { Reach } from '@lectern/core/contract/messages';
import { i18n } from '@/platform/i18n';

type State = Announcement['tally'][number]['state'];

export const stateTones = {
  queued: 'note',
  sent: 'good',
  failed: 'bad',
  logged: 'neutral',
} as const;

export function countIn({ tally }: Announcement, state: State): number {
  return tally.reduce((sum, group) => sum + (group.state === state ? group.count : 0), 0);
}

export function audienceLabel({ namedCount, courseTitle }: Announcement): string {
  if (namedCount) return i18n.t('announcements.named', { count: namedCount });
  return courseTitle ?? i18n.t('announcements.everyone');
}

/** "Left out: 2 switched it off, 1 with no phone number" */
export function leftOutLabel({
  channel,
  switchedOff,
  noAddress,
  notInvited,
}: Reach): string | undefined {
  const reasons = [
    switchedOff > 0 && i18n.t('announcements.reach.switchedOff', { count: switchedOff }),
    noAddress > 0 && i18n.t(`announcements.reach.noAddress.${channel}`, { count: noAddress }),
    notInvited > 0 && i18n.t('desk.notInvited', { count: notInvited }),
  ].filter(Boolean);
  if (reasons.length === 0) return undefined;
  return i18n.t('announcements.reach.leftOut', { reasons: reasons.join(', ') });
}
