import type { Entry } from '@lectern/core/rules/outline';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JoinButton } from '@/features/sessions/join-button';
import { StandingBadge } from '@/features/submissions/standing-badge';
import { describeEntry } from '@/features/syllabus/describe-entry';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { useEntryHref } from './use-entry-href';

interface Props {
  entry: Entry;
  /** Whether a free preview is worth pointing out, which it is not once everything opens. */
  marksPreview?: boolean;
  isRoomOpen?: boolean;
  /** The item that the viewer is showing. */
  isCurrent?: boolean;
  navigate?: (href: Href) => void;
}

/** An item as the people of a course see it, with where they stand. */
export function EntryRow(props: Props): ReactNode {
  const { entry, marksPreview, isRoomOpen, isCurrent, navigate = router.push } = props;
  const { t } = useTranslation();
  const { icon, title, detail } = describeEntry(entry, useFormat());
  const entryHref = useEntryHref();
  const { kind, item } = entry;
  const isCancelled = kind === 'session' && item.status === 'cancelled';

  function badge(): ReactNode {
    if (isCurrent) return <Badge tone="note" label={t('progress.viewer.current')} />;
    if (isCancelled) return <Badge tone="bad" label={t('sessions.cancelled')} />;
    if (item.locked) return <Mark label={t('progress.locked')} locked />;
    if (kind === 'assessment' && item.standing) return <StandingBadge standing={item.standing} />;
    if (item.done) return <Mark label={t('progress.done')} />;
    return marksPreview && item.freePreview && <Badge tone="note" label={t('progress.preview')} />;
  }

  return (
    <ListRow
      inner
      icon={icon}
      title={title}
      detail={isCancelled && item.cancelReason ? `${detail}\n${item.cancelReason}` : detail}
      badge={badge()}
      trailing={kind === 'session' && isRoomOpen && <JoinButton compact session={item} />}
      onPress={item.locked || isCurrent ? undefined : () => navigate(entryHref(entry))}
    />
  );
}

function Mark({ label, locked }: { label: string; locked?: boolean }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      {locked ? (
        <Icon name="lock-closed-outline" size={18} tone="muted" />
      ) : (
        <Icon name="checkmark-circle" size={22} tone="accent" />
      )}
    </View>
  );
}
