import { contract } from '@lectern/core/contract';
import { REDO_DAYS } from '@lectern/core/contract/grading';
import type { StaffSubmission } from '@lectern/core/contract/submissions';
import { addDaysTo, fromWallClock, toWallClock } from '@lectern/core/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { InstantField } from '@/platform/instant-field';
import { useReplyCache } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import { TextField } from '@/ui/text-field';

interface Props {
  submission: StaffSubmission;
  /** The marks and feedback given so far go back with the work. */
  saveMarks: () => Promise<void>;
  onReturned: () => void;
  onClose: () => void;
}

export function ReturnSheet({ submission, saveMarks, onReturned, onClose }: Props): ReactNode {
  const { id, memberName, returnNote } = submission;
  const { t } = useTranslation();
  const { timeZone } = useMe().institution;
  const show = useReplyCache(api.submissions.get, { id });
  const day = addDaysTo(toWallClock(serverNow(), timeZone).day, REDO_DAYS);

  const form = useApiForm({
    schema: contract.grading.returnWork.input,
    defaultValues: {
      note: returnNote ?? '',
      redoBy: fromWallClock({ day, time: '23:59' }, timeZone).toISOString(),
    },
    async submit(values) {
      await saveMarks();
      return api.grading.returnWork({ id, ...values });
    },
    refresh: false,
    onSuccess(returned) {
      show(returned);
      onClose();
      onReturned();
    },
  });

  return (
    <FormSheet
      title={t('grading.returning.title')}
      form={form}
      submitLabel={t('grading.returning.submit', { name: memberName })}
      onClose={onClose}
    >
      <TextField multiline control={form.control} name="note" label={t('grading.returning.note')} />
      <InstantField
        control={form.control}
        name="redoBy"
        label={t('grading.returning.redoBy')}
        timeLabel={t('grading.time')}
      />
    </FormSheet>
  );
}
