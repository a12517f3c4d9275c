import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { serverUrl } from '@/platform/api/server';
import { shareText } from '@/platform/share-text';
import { useMe } from '@/platform/sign-in';
import type { Action } from '@/ui/action';
import type { IconName } from '@/ui/icon';
import { useToast } from '@/ui/overlay-provider';

/** The two ways to pass on an invite or the join code: the code alone, or a link in a message. */
export function useCodeSharing(code: string): (Action & { icon: IconName })[] {
  const { t } = useTranslation();
  const toast = useToast();
  const institution = useMe().institution.name;

  async function copyText(text: string, confirmation: string): Promise<void> {
    const copied = await setStringAsync(text);
    toast(copied ? confirmation : t('people.code.notCopied'));
  }

  async function shareInvitation(): Promise<void> {
    const link = `${serverUrl}/register?code=${code}`;
    const invitation = t('people.code.invitation', { institution, link, code });
    const offered = await shareText(invitation);
    if (!offered) await copyText(invitation, t('people.code.invitationCopied'));
  }

  const copy = useAction(() => copyText(code, t('people.code.copied')), { refresh: false });
  const share = useAction(shareInvitation, { refresh: false });

  return [
    { icon: 'copy-outline', label: t('people.code.copy'), onPress: () => void copy.run() },
    {
      icon: 'share-social-outline',
      label: t('people.code.share'),
      onPress: () => void share.run(),
    },
  ];
}
