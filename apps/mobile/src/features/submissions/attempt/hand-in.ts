import type { ParticipantSubmission } from '@lectern/core/contract/submissions';
import { useEffect, useEffectEvent } from 'react';
import { useAction } from '@/platform/actions';
import { api, DeviceError } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { i18n } from '@/platform/i18n';
import { useIsOnline } from '@/platform/network';
import { isAddingFiles } from '../drafts/adding';
import { hasWaitingFiles } from '../drafts/files';
import { flush } from '../drafts/sync';

/** Past the error of the device's clock, so that the server too finds that time has run out. */
const AUTO_SUBMIT_AFTER_MS = 1200;
const AUTO_SUBMIT_RETRY_MS = 5000;

/** There is no hand-in, and so no receipt, until the server has every file and every answer. */
export async function handIn(id: string): Promise<ParticipantSubmission> {
  const awaitsFiles = isAddingFiles(id) || hasWaitingFiles(id);
  if (awaitsFiles) throw new DeviceError(i18n.t('submissions.review.uploading'));
  await flush(id);
  return api.submissions.submit({ id });
}

async function handInUnlessExtended(id: string): Promise<void> {
  const { deadlineAt } = await api.submissions.get({ id });
  if (deadlineAt && new Date(deadlineAt) <= serverNow()) await handIn(id);
}

/** Keeps trying for as long as it is `isDue`. Should it never get through, the server does it. */
export function useAutoSubmit(id: string, isDue: boolean): void {
  const isOnline = useIsOnline();
  const action = useAction(handInUnlessExtended, { onError: () => undefined });
  const submit = useEffectEvent(() => void action.run(id));

  useEffect(() => {
    if (!isDue || !isOnline) return;
    const first = setTimeout(() => submit(), AUTO_SUBMIT_AFTER_MS);
    const again = setInterval(() => submit(), AUTO_SUBMIT_RETRY_MS);
    return () => {
      clearTimeout(first);
      clearInterval(again);
    };
  }, [isDue, isOnline]);
}
