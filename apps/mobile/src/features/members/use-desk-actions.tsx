import type { Member } from '@lectern/core/contract/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolSheet } from '@/features/desk/enrol-sheet';
import { useInvitation } from '@/features/desk/use-invitation';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import type { MenuAction } from '@/ui/action-menu';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CodeCard } from './code-card';

/** What the desk can do for one person, and the sheets that it opens. */
export function useDeskActions({ id, name, role, active, userId }: Member): {
  actions: MenuAction[];
  sheets: ReactNode;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const disabled = !useIsOnline();
  const invite = useInvitation();
  const [isEnrolling, setEnrolling] = useState(false);
  const [deskCode, setDeskCode] = useState<{ code: string; expiresAt: string }>();
  const makeCode = useAction(api.desk.makeCode, { onSuccess: setDeskCode, refresh: false });

  const enrolling: MenuAction[] = [
    {
      icon: 'book-outline',
      label: t('desk.enrol.open'),
      disabled,
      onPress: () => setEnrolling(true),
    },
  ];
  const claiming: MenuAction[] = [
    {
      icon: 'mail-outline',
      label: t('desk.invitation.send'),
      disabled,
      onPress: () => void invite([id]),
    },
    {
      icon: 'key-outline',
      label: t('desk.code.make'),
      disabled,
      onPress: () => void makeCode.run({ id }),
    },
  ];

  return {
    actions: active
      ? [...(role === 'participant' ? enrolling : []), ...(userId ? [] : claiming)]
      : [],
    sheets: (
      <>
        {isEnrolling && <EnrolSheet memberIds={[id]} onClose={() => setEnrolling(false)} />}
        {deskCode && (
          <Sheet title={t('desk.code.title', { name })} onClose={() => setDeskCode(undefined)}>
            <CodeCard
              label={t('desk.code.label')}
              code={deskCode.code}
              detail={t('desk.code.detail', { date: format.date(deskCode.expiresAt) })}
            />
            <Text variant="detail">{t('desk.code.note')}</Text>
          </Sheet>
        )}
      </>
    ),
  };
}
