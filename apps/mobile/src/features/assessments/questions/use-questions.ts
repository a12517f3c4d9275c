import { MAX_QUESTIONS, type QuestionFields } from '@lectern/core/contract/questions';
import { useCallback, useId, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Uploads } from '@/platform/uploads';
import { useToast } from '@/ui/overlay-provider';
import type { Spot } from '../spotlight';
import type { Editor } from '../use-editor';
import { useEditorUploads } from '../use-editor-uploads';

export interface Questions {
  /** One for each question. It follows the question through moves. */
  keys: string[];
  /** Only this one has its fields on the screen, so that typing stays quick in a long exam. */
  openIndex: number | null;
  /** Keeps its identity, so that folded rows are not drawn again. */
  open: (index: number | null) => void;
  /** How many more fit. */
  room: number;
  /** Adds them at the end as new questions. */
  add: (questions: QuestionFields[], options?: { unfolded: boolean }) => void;
  duplicate: (index: number) => void;
  move: (from: number, to: number) => void;
  remove: (index: number) => void;
  /** Tagged with the question's key. */
  images: Uploads<string>;
}

function asNew({ id: _id, ...question }: QuestionFields): QuestionFields {
  return question;
}

/** The question that holds the spot's field, if any does. */
function indexAt(spot: Spot | null): number | null {
  const [, index] = /^questions\.(\d+)\./.exec(spot?.path ?? '') ?? [];
  return index === undefined ? null : Number(index);
}

export function useQuestions({ form, spot, show }: Editor): Questions {
  const { t } = useTranslation();
  const toast = useToast();
  const list = useFieldArray({ control: form.control, name: 'questions', keyName: 'key' });
  const keys = list.fields.map(({ key }) => key);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [followed, setFollowed] = useState(spot);
  if (followed !== spot) {
    setFollowed(spot);
    setOpenIndex(indexAt(spot) ?? openIndex);
  }

  const images = useEditorUploads<string>(useId(), ({ id }, key) => {
    const index = keys.indexOf(key);
    if (index >= 0) form.setValue(`questions.${index}.imageAssetId`, id, { shouldDirty: true });
  });

  const open = useCallback(
    (index: number | null) => {
      setOpenIndex(index);
      if (index !== null) show(`questions.${index}`);
    },
    [show],
  );

  function insert(index: number, questions: QuestionFields[], unfolded: boolean): void {
    if (form.getValues('questions').length + questions.length > MAX_QUESTIONS) {
      return toast(t('assessments.questions.full', { limit: MAX_QUESTIONS }));
    }
    list.insert(index, questions, { shouldFocus: false });
    setOpenIndex(unfolded ? index : null);
    show(`questions.${index}`);
  }

  return {
    keys,
    openIndex,
    open,
    images,
    room: MAX_QUESTIONS - keys.length,
    add: (questions, { unfolded } = { unfolded: false }) =>
      insert(keys.length, questions.map(asNew), unfolded),
    duplicate: (index) => insert(index + 1, [asNew(form.getValues(`questions.${index}`))], true),
    move(from, to) {
      list.move(from, to);
      setOpenIndex(null);
      if (Math.abs(to - from) > 1) show(`questions.${to}`);
    },
    remove(index) {
      const question = form.getValues(`questions.${index}`);
      images.items.filter(({ tag }) => tag === keys[index]).forEach(({ id }) => images.cancel(id));
      list.remove(index);
      setOpenIndex(null);
      const undo = (): void =>
        insert(Math.min(index, form.getValues('questions').length), [question], false);
      toast(t('assessments.questions.deleted', { number: index + 1 }), {
        action: { label: t('common.undo'), onPress: undo },
      });
    },
  };
}
