import { contract } from '@lectern/core/contract';
import type { Session } from '@lectern/core/contract/sessions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import { sessionTitle } from './labels';

export function CancelledNotice({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const reinstate = useAction(api.sessions.reinstate, {
    confirmation: t('sessions.cancel.reinstated'),
  });
  return (
    <Notice
      tone="warning"
      icon="close-circle-outline"
      message={t('sessions.cancel.notice')}
      detail={session.cancelReason ?? undefined}
    >
      <Button
        compact
        variant="secondary"
        label={t('sessions.cancel.reinstate')}
        busy={reinstate.busy}
        onPress={() => void reinstate.run({ id: session.id })}
      />
    </Notice>
  );
}

export function CancelButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="close-circle-outline"
        label={t('sessions.cancel.open')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <CancelSheet session={session} onClose={() => setAsking(false)} />}
    </>
  );
}

function CancelSheet({ session, onClose }: { session: Session; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: contract.sessions.cancel.input,
    defaultValues: { reason: '' },
    submit: ({ reason }) => api.sessions.cancel({ id: session.id, reason }),
    confirmation: t('sessions.cancel.done'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('sessions.cancel.title', { title: sessionTitle(session) })}
      form={form}
      submitLabel={t('sessions.cancel.confirm')}
      submitVariant="danger"
      onClose={onClose}
    >
      <TextField
        autoFocus
        control={form.control}
        name="reason"
        label={t('sessions.cancel.reason')}
        hint={t('sessions.cancel.reasonHint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
