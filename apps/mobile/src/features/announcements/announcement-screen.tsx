import type { Announcement } from '@lectern/core/contract/announcements';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery, usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { QueryScreen } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { joinDetails } from '@/ui/join-details';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useConfirm } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';
import { ComposeSheet } from './compose-sheet';
import { DeliverySummary, RecipientCard } from './deliveries';
import { audienceLabel, countIn } from './labels';

const WHILE_SENDING_MS = 2000;
const REREAD_MS = 30_000;
const FRAME = { back: '/announcements', width: 'narrow' } as const;

type Props = { announcement: Announcement };

export function AnnouncementScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    api.announcements.get,
    { id, brief: true },
    {
      refetchInterval: ({ state: { data } }) =>
        data && countIn(data, 'queued') > 0 ? WHILE_SENDING_MS : REREAD_MS,
    },
  );
  return (
    <QueryScreen {...FRAME} query={query} title={t('announcements.one')}>
      {(announcement) => <Details announcement={announcement} />}
    </QueryScreen>
  );
}

function Details({ announcement }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, title, body, authorName, sendAt, channels, status, tally } = announcement;
  const recipients = usePagedQuery(api.announcements.recipients, { id });
  const retry = useAction(api.announcements.retry);
  const isScheduled = status === 'scheduled';
  const failed = countIn(announcement, 'failed');
  const time = format.dateTime(sendAt);

  // The counts are cheap to read again and again. The people follow when the counts move.
  const { refetch } = recipients;
  useEffect(() => void refetch(), [tally, refetch]);

  return (
    <QueryListScreen
      {...FRAME}
      title={title}
      subtitle={t('announcements.to', { audience: audienceLabel(announcement) })}
      query={recipients}
      listHeader={
        <>
          <Card>
            <Text selectable>{body}</Text>
            <Text variant="detail">{joinDetails(authorName, !isScheduled && time)}</Text>
          </Card>
          {isScheduled ? (
            <Notice
              tone="note"
              icon="time-outline"
              message={t('announcements.goesOut', { time })}
              detail={joinDetails(
                ...channels.map((channel) => t(`announcements.channels.${channel}`)),
              )}
            />
          ) : (
            <DeliverySummary announcement={announcement} />
          )}
        </>
      }
      renderItem={(recipient) => <RecipientCard recipient={recipient} />}
      footer={
        isScheduled ? (
          <ScheduledActions announcement={announcement} />
        ) : (
          failed > 0 && (
            <Button
              icon="refresh"
              label={t('announcements.retry', { count: failed })}
              busy={retry.busy}
              onPress={() => void retry.run({ id })}
            />
          )
        )
      }
    />
  );
}

function ScheduledActions({ announcement }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isEditing, setEditing] = useState(false);
  const cancel = useAction(api.announcements.cancel, {
    confirmation: t('announcements.cancelled'),
    onSuccess: () => router.dismissTo('/announcements'),
  });

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: t('announcements.cancelTitle'),
      message: t('announcements.cancelMessage'),
      confirmLabel: t('announcements.cancel'),
      cancelLabel: t('announcements.keep'),
      destructive: true,
    });
    if (agreed) await cancel.run({ id: announcement.id });
  }

  return (
    <Inline>
      <Button
        variant="secondary"
        label={t('announcements.cancel')}
        busy={cancel.busy}
        onPress={() => void askToCancel()}
      />
      <Button grow label={t('common.edit')} onPress={() => setEditing(true)} />
      {isEditing && <ComposeSheet scheduled={announcement} onClose={() => setEditing(false)} />}
    </Inline>
  );
}
