import { usePreventRemove } from '@react-navigation/native';
import { router, useNavigation, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/ui/overlay-provider';
import { askBeforeClosing } from '../page';

export function useAskToDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('platform.discardTitle'),
      message: t('platform.discardMessage'),
      confirmLabel: t('platform.discard'),
      cancelLabel: t('platform.keepEditing'),
      destructive: true,
    });
}

/**
 * While `unsaved`, asks before the screen is left or the page is closed. It gives the same question
 * as a function, for a sheet: `onClose={() => leave(close)}`.
 */
export function useLeaveGuard(
  unsaved: boolean,
  onDiscard?: () => void,
): (leave: () => void) => void {
  const askToDiscard = useAskToDiscard();
  const navigation = useNavigation();

  async function askThen(leave: () => void): Promise<void> {
    if (!(await askToDiscard())) return;
    onDiscard?.();
    leave();
  }

  usePreventRemove(unsaved, ({ data }) => void askThen(() => navigation.dispatch(data.action)));

  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);

  return (leave) => (unsaved ? void askThen(leave) : leave());
}

/** For a screen of the menu, which is hidden and not removed: it asks once it is out of sight. */
export function useMenuLeaveGuard(
  unsaved: boolean,
  { href, discard }: { href: Href; discard: () => void },
): void {
  const askToDiscard = useAskToDiscard();
  const navigation = useNavigation();
  useLeaveGuard(unsaved);

  useEffect(() => {
    if (!unsaved) return;
    return navigation.addListener('blur', () => {
      void askToDiscard().then((agreed) => (agreed ? discard() : router.navigate(href)));
    });
  }, [unsaved, navigation, askToDiscard, discard, href]);
}
