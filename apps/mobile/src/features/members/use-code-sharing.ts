import { useTranslation } from 'react-i18next';
import { serverUrl } from '@/platform/api/server';
import { useMe } from '@/platform/sign-in';
import { useTextSharing } from '@/platform/use-text-sharing';
import type { Action } from '@/ui/action';
import type { IconName } from '@/ui/icon';

/** The two ways to pass on an invite or the join code: the code alone, or a link in a message. */
export function useCodeSharing(code: string): (Action & { icon: IconName })[] {
  const { t } = useTranslation();
  const { copy, share } = useTextSharing();
  const institution = useMe().institution.name;
  const link = `${serverUrl}/register?code=${code}`;
  const invitation = t('people.code.invitation', { institution, link, code });

  return [
    {
      icon: 'copy-outline',
      label: t('people.code.copy'),
      onPress: () => copy({ text: code, whenCopied: t('people.code.copied') }),
    },
    {
      icon: 'share-social-outline',
      label: t('people.code.share'),
      onPress: () => share({ text: invitation, whenCopied: t('people.code.invitationCopied') }),
    },
  ];
}
