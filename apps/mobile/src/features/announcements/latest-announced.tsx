import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Section } from '@/ui/section';
import { AnnouncementRow } from './announcement-row';

/** For the staff's Home. It takes no room until there is one. */
export function LatestAnnounced(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.announcements.list, { limit: 2 });
  if (!data?.items.length) return null;
  const seeAll = {
    label: t('announcements.seeAll'),
    onPress: () => router.navigate('/announcements'),
  };
  return (
    <Section title={t('announcements.title')} action={seeAll}>
      {data.items.map((announcement) => (
        <AnnouncementRow key={announcement.id} announcement={announcement} />
      ))}
    </Section>
  );
}
