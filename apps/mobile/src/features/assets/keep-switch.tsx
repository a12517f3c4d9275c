import type { Asset } from '@lectern/core/contract/assets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { useIsOnline } from '@/platform/network';
import { SwitchRow } from '@/ui/switch-row';
import { canKeepFiles, keepFile, removeKept, useKept } from './kept-files';
import { fileSize } from './labels';

/** On a phone: downloads a document for use offline, or removes the download. */
export function KeepSwitch({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKept = Boolean(useKept(asset));
  const keep = useAction(keepFile, { refresh: false });
  if (!canKeepFiles) return null;

  function state(): 'kept' | 'downloading' | 'notKept' | 'offline' {
    if (isKept) return 'kept';
    if (keep.busy) return 'downloading';
    return isOnline ? 'notKept' : 'offline';
  }

  return (
    <SwitchRow
      label={t('assets.keep.label')}
      detail={t(`assets.keep.${state()}`, { size: fileSize(asset.sizeBytes) })}
      value={isKept || keep.busy}
      disabled={keep.busy || state() === 'offline'}
      onChange={(wanted) => (wanted ? void keep.run(asset) : removeKept(asset))}
    />
  );
}
