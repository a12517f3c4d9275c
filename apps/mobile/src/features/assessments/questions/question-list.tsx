import type { QuestionFields } from '@lectern/core/contract/questions';
import { sum } from '@lectern/core/rules/scoring';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuestionPicker } from '@/features/library/question-picker';
import { ActionMenu } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { useToast } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';
import { useErrorsIn } from '../field-errors';
import { ImportSheet } from '../import/import-sheet';
import type { Editor } from '../use-editor';
import { asAsked, newQuestion, toFields } from '../values';
import { QuestionForm } from './question-form';
import { MoveSheet, QuestionMenu } from './question-menu';
import { QuestionRow } from './question-row';
import { typeOptions } from './types';
import type { Questions } from './use-questions';

interface Props {
  editor: Editor;
  questions: Questions;
}

export function QuestionList({ editor, questions }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind } = editor;
  const { control } = editor.form;
  const { keys, openIndex, open } = questions;
  const errors = useErrorsIn(control, 'questions');
  const withErrors = new Set(Object.keys(errors).map((path) => path.split('.')[0]));
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const [movingIndex, setMovingIndex] = useState<number | null>(null);

  return (
    <Stack>
      <Inline justify="space-between">
        <Text variant="section" level={2}>
          {t('assessments.fields.questions')}
        </Text>
        {keys.length > 0 && <Totals editor={editor} />}
      </Inline>
      {keys.length === 0 && (
        <EmptyState
          icon="list-outline"
          title={t('assessments.questions.emptyTitle')}
          message={t('assessments.questions.emptyMessage')}
        />
      )}
      {keys.map((key, index) => (
        <QuestionRow
          key={key}
          control={control}
          kind={kind}
          index={index}
          hasError={withErrors.has(String(index))}
          onOpen={open}
          onMenu={setMenuIndex}
        >
          {index === openIndex && (
            <QuestionForm editor={editor} index={index} images={questions.images} imageTag={key} />
          )}
        </QuestionRow>
      ))}
      <Field error={errors['']}>
        <AddButtons editor={editor} questions={questions} />
      </Field>
      {menuIndex !== null && (
        <QuestionMenu
          questions={questions}
          index={menuIndex}
          onMoveTo={() => setMovingIndex(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
      {movingIndex !== null && (
        <MoveSheet questions={questions} index={movingIndex} onClose={() => setMovingIndex(null)} />
      )}
    </Stack>
  );
}

function Totals({ editor: { form, kind } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const questions = useWatch({ control: form.control, name: 'questions' });
  const points = sum(questions.map((question) => asAsked(kind, question).points || 0));
  return (
    <Text variant="detail">
      {joinDetails(
        t('assessments.questions.count', { count: questions.length }),
        points > 0 && t('submissions.points', { count: points }),
      )}
    </Text>
  );
}

function AddButtons({ editor: { kind, saved }, questions }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [sheet, setSheet] = useState<'type' | 'reuse' | 'import' | null>(null);
  const close = (): void => setSheet(null);
  const { room } = questions;

  function addAll(added: QuestionFields[]): void {
    close();
    questions.add(added);
    toast(t('assessments.questions.added', { count: added.length }));
  }

  return (
    <Inline wrap justify="space-between">
      <Button
        variant="link"
        icon="add"
        label={t('assessments.questions.add')}
        onPress={() => setSheet('type')}
      />
      <Inline gap="lg">
        <Button
          variant="link"
          label={t('assessments.questions.reuse')}
          onPress={() => setSheet('reuse')}
        />
        <Button
          variant="link"
          label={t('assessments.questions.import')}
          onPress={() => setSheet('import')}
        />
      </Inline>
      <ActionMenu
        visible={sheet === 'type'}
        title={t('assessments.questions.add')}
        onClose={close}
        actions={typeOptions(kind).map(({ value, ...look }) => ({
          ...look,
          onPress: () => questions.add([newQuestion(value)], { unfolded: true }),
        }))}
      />
      {sheet === 'reuse' && (
        <QuestionPicker
          inSurveys={kind === 'survey'}
          exceptIn={saved?.id}
          room={room}
          onPick={(picked) => addAll(picked.map(toFields))}
          onClose={close}
        />
      )}
      {sheet === 'import' && <ImportSheet room={room} onAdd={addAll} onClose={close} />}
    </Inline>
  );
}
