import type { Announcement, Recipient } from '@lectern/core/contract/announcements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { countIn, leftOutLabel, stateTones } from './labels';

const ICONS = {
  inApp: 'notifications-outline',
  email: 'mail-outline',
  sms: 'chatbubble-outline',
} as const;

export function DeliverySummary({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('announcements.deliveries')}>
      <Card>
        {announcement.reach.map((reach) => {
          const counts = announcement.tally
            .filter(({ channel }) => channel === reach.channel)
            .map(({ state, count }) =>
              t('announcements.counted', { count, state: t(`announcements.states.${state}`) }),
            );
          const title = t('announcements.delivery', {
            channel: t(`announcements.channels.${reach.channel}`),
            state: counts.join(', ') || t('announcements.nobody'),
          });
          return (
            <ListRow
              inner
              key={reach.channel}
              icon={ICONS[reach.channel]}
              title={title}
              detail={leftOutLabel(reach)}
            />
          );
        })}
      </Card>
      {countIn(announcement, 'logged') > 0 && (
        <Notice
          tone="note"
          message={t('announcements.loggedNote')}
          detail={t('announcements.loggedDetail')}
        />
      )}
    </Section>
  );
}

export function RecipientCard({ recipient }: { recipient: Recipient }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={recipient.name}>
      <Inline>
        <Avatar name={recipient.name} />
        <Stack grow gap="xs">
          <Text variant="cardTitle" align="left">
            {recipient.name}
          </Text>
          <View style={styles.badges}>
            {recipient.deliveries.map(({ channel, state, failure }) => (
              <Badge
                key={channel}
                tone={stateTones[state]}
                label={t('announcements.delivery', {
                  channel: t(`announcements.channels.${channel}`),
                  state: failure
                    ? t(`announcements.failures.${failure}`)
                    : t(`announcements.states.${state}`),
                })}
              />
            ))}
          </View>
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
