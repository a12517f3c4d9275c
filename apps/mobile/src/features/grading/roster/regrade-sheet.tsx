import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api, errorText } from '@/platform/api';
import { formatPercent } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { useActionOnOpen } from '@/platform/use-action-on-open';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ErrorState } from '@/ui/error-state';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { changeLabel } from '../labels';

const MOST_ROWS = 200;

interface Props {
  assessmentId: string;
  /** How many attempts are in progress. A regrade leaves them as they are. */
  running: number;
  onClose: () => void;
}

/** Shows whose score would change before anything does. */
export function RegradeSheet({ assessmentId: id, running, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const preview = useActionOnOpen(() => api.grading.regrade({ id, dryRun: true }));
  const regrade = useAction(api.grading.regrade, {
    confirmation: t('grading.regrade.confirmation'),
    onSuccess: onClose,
  });
  const changes = preview.result?.items;

  return (
    <Sheet
      title={t('grading.regrade.title')}
      onClose={onClose}
      footer={
        changes && (
          <Button
            label={t('grading.regrade.submit', { count: changes.length })}
            busy={regrade.busy}
            onPress={() => void regrade.run({ id })}
          />
        )
      }
    >
      <Text tone="muted">{t('grading.regrade.explanation')}</Text>
      {running > 0 && (
        <Notice
          tone="warning"
          message={t('grading.regrade.running', { count: running })}
          detail={t('grading.regrade.runningDetail')}
        />
      )}
      {preview.error ? (
        <ErrorState message={errorText(preview.error)} onRetry={preview.again} />
      ) : (
        !changes &&
        (isOnline ? <LoadingState /> : <Notice message={t('grading.regrade.offline')} />)
      )}
      {changes?.length === 0 && <Notice tone="good" message={t('grading.regrade.none')} />}
      <Stack gap="sm">
        {changes?.slice(0, MOST_ROWS).map(({ submissionId, memberName, beforePct, afterPct }) => (
          <ListRow
            key={submissionId}
            title={memberName}
            badge={
              <Badge
                tone={(afterPct ?? 0) < (beforePct ?? 0) ? 'bad' : 'good'}
                label={changeLabel(beforePct, afterPct, formatPercent)}
              />
            }
          />
        ))}
        {changes && changes.length > MOST_ROWS && (
          <Text tone="muted">
            {t('grading.regrade.more', { count: changes.length - MOST_ROWS })}
          </Text>
        )}
      </Stack>
    </Sheet>
  );
}
