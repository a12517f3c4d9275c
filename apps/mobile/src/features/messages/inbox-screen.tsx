import { ANNOUNCEMENT, type InboxEntry } from '@lectern/core/contract/messages';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useEntry } from './use-entry';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.messages.inbox, {});
  const markAllRead = useAction(() => api.messages.markAllRead());

  return (
    <QueryListScreen
      title={t('messages.inbox')}
      width="narrow"
      actions={
        query.data?.some(({ isRead }) => !isRead) && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('messages.markAllRead')}
            onPress={() => void markAllRead.run()}
          />
        )
      }
      query={query}
      renderItem={(entry) => <Entry entry={entry} />}
      empty={
        <EmptyState
          icon="mail-open-outline"
          title={t('messages.none')}
          message={t('messages.noneMessage')}
        />
      }
    />
  );
}

function Entry({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { byline, markRead } = useEntry(entry);
  const { kind, title, body, link, isRead } = entry;

  function open(): void {
    markRead();
    if (link) router.push(link as Href);
  }

  return (
    <Card onPress={open}>
      <Inline>
        <Icon
          name={kind === ANNOUNCEMENT ? 'megaphone-outline' : 'notifications-outline'}
          size={22}
        />
        <Stack grow gap="xs">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="detail">{byline}</Text>
          {!isRead && <Badge tone="note" label={t('messages.unread')} />}
        </Stack>
        {link && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Inline>
      <Text>{body}</Text>
    </Card>
  );
}
