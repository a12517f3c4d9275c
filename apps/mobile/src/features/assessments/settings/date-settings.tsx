import type { AssessmentKind } from '@lectern/core/contract/assessments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InstantField } from '@/platform/instant-field';
import { NumberField } from '@/ui/number-field';
import { Anchor } from '../spotlight';
import type { EditorControl } from '../values';

export type DateName = 'opensAt' | 'dueAt' | 'closesAt';

/** The one date that is not folded away. */
export function mainDateOf(kind: AssessmentKind): DateName {
  return kind === 'homework' ? 'dueAt' : 'closesAt';
}

interface Props {
  control: EditorControl;
  name: DateName;
  hint?: string;
}

export function DateSetting({ control, name, hint }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Anchor name={name}>
      <InstantField
        nullable
        control={control}
        name={name}
        label={t(`assessments.fields.${name}`)}
        hint={hint}
        defaultTime={name === 'opensAt' ? '00:00' : '23:59'}
      />
    </Anchor>
  );
}

export function TimeLimit({ control }: { control: EditorControl }): ReactNode {
  const { t } = useTranslation();
  return (
    <Anchor name="timeLimitMin">
      <NumberField
        control={control}
        name="timeLimitMin"
        label={t('assessments.fields.timeLimitMin')}
        hint={t('assessments.hints.timeLimitMin')}
        suffix={t('assessments.minutes')}
      />
    </Anchor>
  );
}
