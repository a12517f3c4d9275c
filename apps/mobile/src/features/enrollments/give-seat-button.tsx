import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { Button } from '@/ui/button';

/** For someone whose money came after the seat was gone. */
export function GiveSeatButton({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const giveSeat = useAction(api.enrollments.giveSeat, {
    confirmation: t('enrollments.participants.seatGiven'),
  });
  return (
    <Button
      compact
      label={t('enrollments.participants.giveSeat')}
      accessibilityLabel={t('enrollments.participants.giveSeatTo', { name })}
      busy={giveSeat.busy}
      onPress={() => void giveSeat.run({ id })}
    />
  );
}
