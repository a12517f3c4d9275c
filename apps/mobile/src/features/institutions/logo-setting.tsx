import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { assetSource, errorText } from '@/platform/api';
import type { LocalFile } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useConfirm } from '@/ui/overlay-provider';
import { LogoField } from './logo-field';
import { saveLogo } from './save-logo';

/** Saves as soon as a picture is chosen. One that fails is kept for Retry. */
export function LogoSetting({ logoUrl }: { logoUrl: string | null }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [chosen, setChosen] = useState<LocalFile | null>(null);
  const [error, setError] = useState<unknown>();
  const upload = useAction(saveLogo, { confirmation: t('settings.logoSaved'), onError: setError });

  function save(file: LocalFile | null): void {
    setChosen(file);
    setError(undefined);
    void upload.run(file);
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('settings.removeLogoTitle'),
      message: t('settings.removeLogoMessage'),
      confirmLabel: t('branding.removeLogo'),
      destructive: true,
    });
    if (confirmed) save(null);
  }

  return (
    <>
      <LogoField
        logo={logoUrl ? assetSource(logoUrl) : null}
        busy={upload.busy}
        onChange={(file) => (file ? save(file) : void remove())}
      />
      {error !== undefined && (
        <Notice tone="bad" message={t('settings.logoNotSaved')} detail={errorText(error)}>
          <Button
            compact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => save(chosen)}
          />
        </Notice>
      )}
    </>
  );
}
