import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useAskToDiscard } from '../navigation/use-leave-guard';
import type { KeptForm } from './use-kept-form';

interface Props {
  kept: KeptForm;
  /** How many of the work's files the server has cleared meanwhile. */
  lostFiles?: number;
}

export function RestoredNotice({ kept, lostFiles = 0 }: Props): ReactNode {
  const { t } = useTranslation();
  const askToDiscard = useAskToDiscard();
  if (!kept.isRestored) return null;
  return (
    <Notice
      tone={lostFiles > 0 ? 'warning' : 'note'}
      message={t('autosave.restored.title')}
      detail={t('autosave.restored.detail', { count: lostFiles })}
    >
      <Button
        compact
        variant="secondary"
        label={t('autosave.restored.discard')}
        onPress={() => void askToDiscard().then((agreed) => agreed && kept.discard())}
      />
    </Notice>
  );
}
