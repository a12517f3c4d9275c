import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';

export function MeetingLinkButton({ url, onHero }: { url: string; onHero?: boolean }): ReactNode {
  const { t } = useTranslation();
  const open = useAction(() => openBrowserAsync(url), { refresh: false });
  return (
    <Button
      variant={onHero ? 'onHero' : 'primary'}
      icon="open-outline"
      label={t('sessions.openLink')}
      disabled={!useIsOnline()}
      onPress={() => void open.run()}
    />
  );
}
