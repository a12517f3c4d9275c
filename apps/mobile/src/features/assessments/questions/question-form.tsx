import { isChoice, type QuestionType } from '@lectern/core/contract/questions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Uploads } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { ChoiceInput } from '@/ui/choice-field';
import { Stack } from '@/ui/layout';
import { NumberField } from '@/ui/number-field';
import { TextField } from '@/ui/text-field';
import { sizes } from '@/ui/theme';
import { useField } from '@/ui/use-field';
import { Anchor, useUnfolding } from '../spotlight';
import type { Editor } from '../use-editor';
import { isScored, type Values } from '../values';
import { ImageField } from './image-field';
import { OptionsField } from './options-field';
import { OutcomeField } from './outcome-field';
import { RubricField } from './rubric-field';
import { typeOptions } from './types';

interface Props {
  editor: Editor;
  index: number;
  images: Uploads<string>;
  imageTag: string;
}

export function QuestionForm({ editor, index, images, imageTag }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, courseId, form } = editor;
  const { control } = form;
  const path = `questions.${index}` as const;
  const question = useWatch({ control, name: path });
  const typeField = useField<QuestionType, Values, Values>({ control, name: `${path}.type` });
  const { type, prompt, points, outcomeTag, explanation, imageAssetId } = question;
  const scored = isScored(kind, type);
  const [showsExtras, setShowsExtras] = useUnfolding(
    [`${path}.outcomeTag`, `${path}.explanation`],
    Boolean(outcomeTag ?? explanation ?? imageAssetId) || images.items.length > 0,
  );

  function changeType(next: QuestionType): void {
    if (next === 'single') form.setValue(`${path}.correct`, question.correct.slice(0, 1));
    if (!scored && points === 0) form.setValue(`${path}.points`, 1);
    if (question.options.length === 0) form.setValue(`${path}.options`, ['', '']);
    form.clearErrors(path);
    typeField.onChange(next);
  }

  return (
    <>
      <Anchor name={`${path}.prompt`}>
        <TextField
          multiline
          autoFocus={prompt === ''}
          control={control}
          name={`${path}.prompt`}
          label={t('assessments.question.prompt')}
          style={styles.short}
        />
      </Anchor>
      <Anchor name={`${path}.type`}>
        <ChoiceInput<QuestionType>
          variant="chips"
          label={t('assessments.question.type')}
          options={typeOptions(kind).map(({ value, label }) => ({ value, label }))}
          value={type}
          error={typeField.error}
          onChange={changeType}
        />
      </Anchor>
      {isChoice(type) && (
        <OptionsField control={control} path={path} isMulti={type === 'multi'} hasKey={scored} />
      )}
      {scored && (
        <Anchor name={`${path}.points`}>
          <NumberField
            control={control}
            name={`${path}.points`}
            label={t('assessments.question.points')}
          />
        </Anchor>
      )}
      {scored && !isChoice(type) && points !== 0 && <RubricField form={form} path={path} />}
      {scored && showsExtras && (
        <>
          <OutcomeField control={control} name={`${path}.outcomeTag`} courseId={courseId} />
          <Anchor name={`${path}.explanation`}>
            <TextField
              nullable
              multiline
              control={control}
              name={`${path}.explanation`}
              label={t('assessments.question.explanation')}
              hint={t('assessments.question.explanationHint')}
              style={styles.short}
            />
          </Anchor>
        </>
      )}
      {scored && !showsExtras ? (
        <Stack align="flex-start">
          <Button
            variant="link"
            icon="add"
            label={t('assessments.question.more')}
            onPress={() => setShowsExtras(true)}
          />
        </Stack>
      ) : (
        <ImageField
          control={control}
          name={`${path}.imageAssetId`}
          images={images}
          tag={imageTag}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ short: { minHeight: sizes.control + 22 } });
