import type { Announcement } from '@lectern/core/contract/announcements';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { audienceLabel, countIn, stateTones } from './labels';

/** The first of these that any delivery is in names the whole. */
const STATES_BY_WEIGHT = ['failed', 'queued', 'sent', 'logged'] as const;

export function AnnouncementRow({ announcement }: { announcement: Announcement }): ReactNode {
  const format = useFormat();
  return (
    <ListRow
      icon="megaphone-outline"
      title={announcement.title}
      detail={joinDetails(audienceLabel(announcement), format.dateTime(announcement.sendAt))}
      badge={<StatusBadge announcement={announcement} />}
      onPress={() => router.push(`/announcements/${announcement.id}`)}
    />
  );
}

function StatusBadge({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();
  if (announcement.status === 'scheduled') {
    return <Badge tone="note" label={t('announcements.badges.scheduled')} />;
  }
  const state = STATES_BY_WEIGHT.find((each) => countIn(announcement, each) > 0);
  if (!state) return <Badge tone="warning" label={t('announcements.badges.nobody')} />;
  const count = countIn(announcement, state);
  return <Badge tone={stateTones[state]} label={t(`announcements.badges.${state}`, { count })} />;
}
