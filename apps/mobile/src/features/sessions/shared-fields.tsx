import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/ui/number-field';
import { TextField } from '@/ui/text-field';
import type { Binding } from '@/ui/use-field';

// The fields that a session and a series share.

export function DurationField<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & { grow?: boolean },
): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField
      {...props}
      label={t('sessions.editor.duration')}
      suffix={t('sessions.editor.minutesUnit')}
    />
  );
}

export function LocationField<Values extends FieldValues, Output>(
  props: Binding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return <TextField {...props} nullable label={t('sessions.editor.location')} />;
}

export function MeetingLinkField<Values extends FieldValues, Output>(
  props: Binding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      nullable
      kind="url"
      label={t('sessions.editor.meetingUrl')}
      hint={t('sessions.editor.meetingUrlHint')}
      placeholder={t('sessions.editor.linkPlaceholder')}
    />
  );
}
