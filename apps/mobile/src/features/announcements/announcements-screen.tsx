import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { AnnouncementRow } from './announcement-row';
import { ComposeSheet } from './compose-sheet';

export function AnnouncementsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.announcements.list, {});
  const [isComposing, setComposing] = useState(false);

  return (
    <>
      <QueryListScreen
        title={t('announcements.title')}
        footer={
          <Button icon="add" label={t('announcements.new')} onPress={() => setComposing(true)} />
        }
        query={query}
        renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t('announcements.none')}
            message={t('announcements.noneMessage')}
          />
        }
      />
      {isComposing && <ComposeSheet onClose={() => setComposing(false)} />}
    </>
  );
}
