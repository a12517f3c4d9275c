import { MAX_CRITERIA, type Rubric } from '@lectern/core/contract/questions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RubricPicker, SaveRubricSheet } from '@/features/library/rubric-sheets';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Inline, Stack } from '@/ui/layout';
import { useConfirm } from '@/ui/overlay-provider';
import { useField } from '@/ui/use-field';
import { useErrorsIn } from '../field-errors';
import { Anchor } from '../spotlight';
import type { Editor } from '../use-editor';
import type { Values } from '../values';
import { CriterionCard, type Criterion } from './criterion-card';

const STARTER_LEVELS = ['none', 'part', 'all'] as const;

interface Props {
  form: Editor['form'];
  path: `questions.${number}`;
}

export function RubricField({ form, path }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control } = form;
  const name = `${path}.rubric` as const;
  const { value, onChange } = useField<Rubric, Values, Values>({ control, name });
  const errors = useErrorsIn(control, name);
  const [sheet, setSheet] = useState<'pick' | 'save' | null>(null);
  const criteria = value ?? [];

  /** A further criterion starts with the levels of the one before it. */
  function addCriterion(): void {
    const starters = STARTER_LEVELS.map((level, points) => ({
      points,
      label: t(`assessments.rubric.starterLevels.${level}`),
    }));
    onChange([...criteria, { title: '', levels: criteria.at(-1)?.levels ?? starters }]);
  }

  function editCriterion(index: number, edited: Criterion): void {
    onChange(criteria.map((criterion, other) => (other === index ? edited : criterion)));
  }

  async function remove(removed: Criterion[], label: string): Promise<void> {
    const titles = removed.map(({ title }) => title.trim()).filter(Boolean);
    const question = { title: label, message: titles.join(', '), destructive: true };
    const confirmLabel = t('assessments.rubric.confirmRemoval');
    if (titles.length > 0 && !(await confirm({ ...question, confirmLabel }))) return;
    const kept = criteria.filter((criterion) => !removed.includes(criterion));
    onChange(kept.length > 0 ? kept : null);
  }

  async function offerToLibrary(): Promise<void> {
    if (await form.trigger(name)) setSheet('save');
  }

  if (!value) {
    return (
      <Field label={t('assessments.rubric.title')}>
        <Inline wrap gap="sm">
          <Button
            grow
            compact
            variant="secondary"
            label={t('assessments.rubric.write')}
            onPress={addCriterion}
          />
          <Button
            grow
            compact
            variant="secondary"
            label={t('assessments.rubric.pick')}
            onPress={() => setSheet('pick')}
          />
        </Inline>
        {sheet === 'pick' && <RubricPicker onPick={onChange} onClose={() => setSheet(null)} />}
      </Field>
    );
  }

  return (
    <Field
      label={t('assessments.rubric.title')}
      hint={t('assessments.rubric.hint')}
      error={errors['']}
    >
      <Stack gap="sm">
        {criteria.map((criterion, index) => {
          const number = index + 1;
          const removal = t('assessments.rubric.removeCriterion', { number });
          return (
            <Anchor key={index} name={`${name}.${index}`}>
              <CriterionCard
                criterion={criterion}
                number={number}
                errorAt={(inside) => errors[`${index}.${inside}`]}
                onChange={(edited) => editCriterion(index, edited)}
                onRemove={criteria.length > 1 ? () => void remove([criterion], removal) : undefined}
              />
            </Anchor>
          );
        })}
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('assessments.rubric.addCriterion')}
          disabled={criteria.length >= MAX_CRITERIA}
          onPress={addCriterion}
        />
        <Inline wrap justify="space-between">
          <Button
            variant="link"
            icon="bookmark-outline"
            label={t('library.rubrics.save')}
            onPress={() => void offerToLibrary()}
          />
          <Button
            variant="link"
            label={t('assessments.rubric.remove')}
            onPress={() => void remove(criteria, t('assessments.rubric.remove'))}
          />
        </Inline>
      </Stack>
      {sheet === 'save' && <SaveRubricSheet criteria={criteria} onClose={() => setSheet(null)} />}
    </Field>
  );
}
