import { contract } from '@lectern/core/contract';
import { fillPath } from '@lectern/core/contract/route';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { serverUrl } from '@/platform/api/server';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Inline, Stack } from '@/ui/layout';
import { useConfirm, useToast } from '@/ui/overlay-provider';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function FeedSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.schedule.feed);
  const start = useAction(() => api.schedule.renewFeed());
  return (
    <Sheet title={t('schedule.feed.title')} onClose={onClose}>
      <Text>{t('schedule.feed.about')}</Text>
      <QueryView query={query}>
        {({ token }) =>
          token ? (
            <FeedAddress token={token} />
          ) : (
            <Button
              label={t('schedule.feed.start')}
              busy={start.busy}
              onPress={() => void start.run()}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}

function FeedAddress({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const address = `${serverUrl}/api${fillPath(contract.schedule.calendar, () => token)}`;
  const writes = {
    replace: useAction(() => api.schedule.renewFeed(), {
      confirmation: t('schedule.feed.replace.done'),
    }),
    end: useAction(() => api.schedule.endFeed(), { confirmation: t('schedule.feed.end.done') }),
  };

  function subscribe(): void {
    // Many Android phones have no app that takes webcal links.
    Linking.openURL(address.replace(/^https?:/, 'webcal:')).catch(() =>
      toast(t('schedule.feed.noCalendarApp')),
    );
  }

  async function copy(): Promise<void> {
    const copied = await setStringAsync(address);
    toast(copied ? t('schedule.feed.copied') : t('schedule.feed.notCopied'));
  }

  async function askTo(write: keyof typeof writes): Promise<void> {
    const isSure = await confirm({
      title: t(`schedule.feed.${write}.question`),
      message: t('schedule.feed.stopsWorking'),
      confirmLabel: t(`schedule.feed.${write}.confirm`),
      destructive: true,
    });
    if (isSure) await writes[write].run();
  }

  return (
    <Stack>
      <Card>
        <Text selectable variant="detail" tone="default">
          {address}
        </Text>
      </Card>
      <Inline wrap>
        <Button
          grow
          icon="calendar-outline"
          label={t('schedule.feed.subscribe')}
          onPress={subscribe}
        />
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label={t('schedule.feed.copy')}
          onPress={() => void copy()}
        />
      </Inline>
      <Text variant="detail">{t('schedule.feed.howTo')}</Text>
      <Text variant="detail">{t('schedule.feed.private')}</Text>
      <Inline wrap justify="space-between">
        {(['replace', 'end'] as const).map((write) => (
          <Button
            key={write}
            variant="link"
            label={t(`schedule.feed.${write}.label`)}
            busy={writes[write].busy}
            onPress={() => void askTo(write)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
