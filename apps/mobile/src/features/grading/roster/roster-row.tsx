import type { RosterEntry } from '@lectern/core/contract/grading';
import { isHandIn } from '@lectern/core/rules/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { latenessLabel } from '@/features/submissions/labels';
import { StandingBadge } from '@/features/submissions/standing-badge';
import { useFormat } from '@/platform/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { openHandIn } from '../queue-filter';
import { hasDraft } from './filters';

interface Props {
  assessmentId: string;
  entry: RosterEntry;
  onMore: () => void;
}

export function RosterRow({ assessmentId, entry, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, standing, scorePct, held, extendedTo, attempts } = entry;
  const latest = attempts.filter(isHandIn).at(-1);
  const isWaiting = standing === 'handedIn' || standing === 'late';
  const detail = joinDetails(
    latest?.submittedAt && format.dateTime(latest.submittedAt),
    latest && latest.lateSeconds > 0 && latenessLabel(latest.lateSeconds),
    !latest && attempts.some(({ source }) => source === 'missing') && t('grading.zeroGiven'),
    standing !== 'draft' && hasDraft(entry) && t('grading.roster.hasDraft'),
    extendedTo && t('grading.roster.extendedTo', { time: format.dateTime(extendedTo) }),
    held && t('grading.held'),
  );

  function open(): void {
    if (!latest) return onMore();
    openHandIn(latest.id, isWaiting ? { state: 'waiting', assessmentId } : undefined);
  }

  return (
    <ListRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      detail={detail}
      badge={
        isWaiting ? (
          <Badge tone="warning" label={t('grading.roster.filters.waiting')} />
        ) : (
          <StandingBadge standing={standing} scorePct={scorePct} />
        )
      }
      trailing={
        <IconButton
          plain
          icon="ellipsis-vertical"
          label={t('grading.roster.moreFor', { name })}
          onPress={onMore}
        />
      }
      onPress={open}
    />
  );
}
