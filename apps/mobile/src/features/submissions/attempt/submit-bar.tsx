import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/platform/clock';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Inline, Stack } from '@/ui/layout';
import { Text, type Ink } from '@/ui/text';
import { isPastDeadline, MINUTE_TICK_MS } from '../deadline';
import { useSyncState, type SyncState } from '../drafts/use-sync-state';

const LOOKS: Record<SyncState, { icon: IconName; tone: Ink }> = {
  saved: { icon: 'cloud-done-outline', tone: 'good' },
  syncing: { icon: 'sync-outline', tone: 'muted' },
  onDevice: { icon: 'phone-portrait-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
  unkept: { icon: 'alert-circle-outline', tone: 'bad' },
};

interface Props {
  id: string;
  closesAt: string | null | undefined;
  onSubmit: () => void;
}

/** Where the work is kept, and Submit or why it cannot be pressed. */
export function SubmitBar({ id, closesAt, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = useSyncState(id);
  const isClosed = isPastDeadline(closesAt, useNow(MINUTE_TICK_MS));
  const { icon, tone } = LOOKS[state];

  function caveat(): string | undefined {
    if (state === 'unkept') return t('submissions.sync.unkeptDetail');
    if (isClosed) return t('problems.assessment_closed');
    return isOnline ? undefined : t('submissions.review.offline');
  }

  const note = caveat();
  return (
    <Stack gap="sm">
      {note && <Text variant="detail">{note}</Text>}
      <Inline>
        <Inline grow gap="sm" role="status">
          <Icon name={icon} size={18} tone={tone} />
          <Stack grow>
            <Text variant="strong" tone={tone}>
              {t(`submissions.sync.${state}`)}
            </Text>
          </Stack>
        </Inline>
        <Stack grow>
          <Button
            label={t('submissions.review.submit')}
            disabled={!isOnline || isClosed}
            onPress={onSubmit}
          />
        </Stack>
      </Inline>
    </Stack>
  );
}
