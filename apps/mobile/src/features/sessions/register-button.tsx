import { isStaff } from '@lectern/core/contract/route';
import type { Session } from '@lectern/core/contract/sessions';
import { takesRegister } from '@lectern/core/rules/register';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';

/** Draws nothing for a participant, or for a session that has no register. */
export function RegisterButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const teaches = isStaff(useMe().member.role);
  if (!teaches || !takesRegister(session)) return null;
  return (
    <Button
      variant="secondary"
      icon="checkbox-outline"
      label={t('attendance.open')}
      onPress={() => router.push(`/sessions/${session.id}/register`)}
    />
  );
}
