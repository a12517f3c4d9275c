import { ANNOUNCEMENT, type InboxEntry } from '@lectern/core/contract/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { colors, radius } from '@/ui/theme';
import { useEntry } from './use-entry';

const LATEST = { kind: ANNOUNCEMENT, limit: 2 };
const REREAD_MS = 60_000;

function openInbox(): void {
  router.navigate('/inbox');
}

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const count = useApiQuery(api.messages.inbox, LATEST).data?.unread ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('messages.inboxWithUnread', { count }) : t('messages.inbox')}
        onPress={openInbox}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

/** It takes no room until there is one. */
export function LatestReceived(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.messages.inbox, LATEST, { refetchInterval: REREAD_MS });
  if (!data?.items.length) return null;
  return (
    <Section
      title={t('navigation.announcements')}
      action={{ label: t('messages.seeAll'), onPress: openInbox }}
    >
      {data.items.map((entry) => (
        <Row key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}

function Row({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { byline, markRead } = useEntry(entry);
  return (
    <ListRow
      icon="megaphone-outline"
      title={entry.title}
      detail={byline}
      badge={!entry.isRead && <Badge tone="note" label={t('messages.unread')} />}
      onPress={() => {
        markRead();
        openInbox();
      }}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 12,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
