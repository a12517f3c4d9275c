import type { Audience } from '@lectern/core/contract/announcements';
import type { ChannelName } from '@lectern/core/contract/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Card } from '@/ui/card';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { leftOutLabel } from './labels';

interface Props {
  audience: Audience;
  channels: ChannelName[];
  isToday: boolean;
}

/** Whom the chosen channels would reach. Sending does not wait for it. */
export function ReachPreview({ audience, channels, isToday }: Props): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.announcements.reach, audience);
  if (!data || channels.length === 0) return null;

  const { items, leftToday } = data;
  const chosen = items.filter(({ channel }) => channels.includes(channel));
  const outgoing = chosen.reduce(
    (sum, { channel, reached }) => sum + (channel === 'inApp' ? 0 : reached),
    0,
  );

  return (
    <>
      <Card>
        {chosen.map((reach) => {
          const channel = t(`announcements.channels.${reach.channel}`);
          const leftOut = leftOutLabel(reach);
          return (
            <Stack key={reach.channel} gap="xs">
              <Text variant="strong">
                {t('announcements.reach.reached', { channel, count: reach.reached })}
              </Text>
              {leftOut && <Text variant="detail">{leftOut}</Text>}
            </Stack>
          );
        })}
      </Card>
      {isToday && leftToday !== null && outgoing > leftToday && (
        <Notice tone="warning" message={t('announcements.form.overCap', { count: leftToday })} />
      )}
    </>
  );
}
