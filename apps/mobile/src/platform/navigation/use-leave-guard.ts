import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfirm } from '@/ui/overlay-provider';

/**
 * While `unsaved`, asks before the screen is left or the page is closed. It gives the same question
 * as a function, for a sheet: `onClose={() => leave(close)}`.
 */
export function useLeaveGuard(unsaved: boolean): (leave: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();

  async function askThen(leave: () => void): Promise<void> {
    const discard = await confirm({
      title: t('platform.discardTitle'),
      message: t('platform.discardMessage'),
      confirmLabel: t('platform.discard'),
      cancelLabel: t('platform.keepEditing'),
      destructive: true,
    });
    if (discard) leave();
  }

  usePreventRemove(unsaved, ({ data }) => void askThen(() => navigation.dispatch(data.action)));

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return (leave) => (unsaved ? void askThen(leave) : leave());
}
