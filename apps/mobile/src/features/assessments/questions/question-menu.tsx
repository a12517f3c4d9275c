import { wholeNumber } from '@lectern/core/contract/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { NumberInput } from '@/ui/number-field';
import { Sheet } from '@/ui/sheet';
import type { Questions } from './use-questions';

interface Props {
  questions: Questions;
  index: number;
  onClose: () => void;
}

export function QuestionMenu(props: Props & { onMoveTo: () => void }): ReactNode {
  const { t } = useTranslation();
  const { questions, index, onMoveTo, onClose } = props;
  const count = questions.keys.length;
  return (
    <ActionMenu
      title={t('assessments.questions.numbered', { number: index + 1 })}
      onClose={onClose}
      actions={[
        index > 0 && {
          icon: 'arrow-up',
          label: t('assessments.questions.moveUp'),
          onPress: () => questions.move(index, index - 1),
        },
        index < count - 1 && {
          icon: 'arrow-down',
          label: t('assessments.questions.moveDown'),
          onPress: () => questions.move(index, index + 1),
        },
        count > 2 && {
          icon: 'swap-vertical',
          label: t('assessments.questions.moveTo'),
          onPress: onMoveTo,
        },
        {
          icon: 'copy-outline',
          label: t('assessments.questions.duplicate'),
          onPress: () => questions.duplicate(index),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          destructive: true,
          onPress: () => questions.remove(index),
        },
      ]}
    />
  );
}

export function MoveSheet({ questions, index, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<number | null>(index + 1);
  const { data: position, error } = wholeNumber(1, questions.keys.length).safeParse(typed);

  function move(): void {
    if (!position) return;
    onClose();
    questions.move(index, position - 1);
  }

  return (
    <Sheet
      title={t('assessments.questions.numbered', { number: index + 1 })}
      onClose={onClose}
      footer={
        <Button label={t('assessments.questions.move')} disabled={!position} onPress={move} />
      }
    >
      <NumberInput
        autoFocus
        selectTextOnFocus
        label={t('assessments.questions.position')}
        value={typed}
        error={error?.issues[0]?.message}
        onChange={setTyped}
        onSubmit={move}
      />
    </Sheet>
  );
}
