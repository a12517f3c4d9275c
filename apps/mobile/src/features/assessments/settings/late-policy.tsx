import { latePolicy, type LatePolicy } from '@lectern/core/contract/assessments';
import { latePenalty } from '@lectern/core/rules/scoring';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { latenessLabel, latePolicyText } from '@/features/submissions/labels';
import { useFormat } from '@/platform/format';
import { ChoiceInput } from '@/ui/choice-field';
import { Inline } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { NumberInput } from '@/ui/number-field';
import { SwitchRow } from '@/ui/switch-row';
import { useField } from '@/ui/use-field';
import { useErrorsIn } from '../field-errors';
import type { EditorControl, Values } from '../values';

const USUAL: LatePolicy = { percent: 10, per: 'day', graceMin: 0, floorPct: 0 };
const EXAMPLE_MARK = { raw: 16, total: 20 };
/** Just into the second day or hour, to show that a started one counts. */
const EXAMPLE_MINUTES = { day: 25 * 60, hour: 70, once: 25 * 60 };

export function LatePolicyFields({ control }: { control: EditorControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField<LatePolicy, Values, Values>({ control, name: 'latePolicy' });
  const errors = useErrorsIn(control, 'latePolicy');
  const dueAt = useWatch({ control, name: 'dueAt' });

  const numberProps = (policy: LatePolicy, name: Exclude<keyof LatePolicy, 'per'>) => ({
    // An emptied box counts as 0.
    value: policy[name] === 0 ? null : policy[name],
    placeholder: '0',
    error: errors[name],
    onChange: (typed: number | null) => onChange({ ...policy, [name]: typed ?? 0 }),
  });

  return (
    <>
      <SwitchRow
        inner
        label={t('assessments.late.enable')}
        value={Boolean(value)}
        onChange={(isOn) => onChange(isOn ? USUAL : null)}
      />
      {value && (
        <>
          <NumberInput
            label={t('assessments.late.percent')}
            hint={t('assessments.late.percentHint')}
            suffix="%"
            {...numberProps(value, 'percent')}
          />
          <ChoiceInput<LatePolicy['per']>
            label={t('assessments.late.per')}
            options={latePolicy.shape.per.options.map((per) => ({
              value: per,
              label: t(`assessments.late.pers.${per}`),
            }))}
            value={value.per}
            onChange={(per: LatePolicy['per']) => onChange({ ...value, per })}
          />
          <Inline align="flex-start">
            <NumberInput
              grow
              label={t('assessments.late.grace')}
              suffix={t('assessments.minutes')}
              {...numberProps(value, 'graceMin')}
            />
            <NumberInput
              grow
              label={t('assessments.late.floor')}
              suffix="%"
              {...numberProps(value, 'floorPct')}
            />
          </Inline>
          <Example policy={value} />
          {!dueAt && <Notice tone="warning" message={t('assessments.late.needsDueDate')} />}
        </>
      )}
    </>
  );
}

function Example({ policy }: { policy: LatePolicy }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!latePolicy.safeParse(policy).success) return null;
  const lateSeconds = Math.max(EXAMPLE_MINUTES[policy.per], policy.graceMin + 60) * 60;
  const mark = EXAMPLE_MARK.raw - latePenalty(policy, lateSeconds, EXAMPLE_MARK);
  const lateness = latenessLabel(lateSeconds);
  return (
    <Notice
      tone="note"
      message={t('assessments.late.example', {
        ...EXAMPLE_MARK,
        lateness,
        mark: format.points(mark),
      })}
      detail={latePolicyText(policy)}
    />
  );
}
