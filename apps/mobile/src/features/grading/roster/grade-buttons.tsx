import type { StaffAssessment } from '@lectern/core/contract/assessments';
import { isChoice } from '@lectern/core/contract/questions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { Button } from '@/ui/button';
import { excerpt } from '@/ui/excerpt';
import { Inline } from '@/ui/layout';
import { useToast } from '@/ui/overlay-provider';
import { PickerSheet } from '@/ui/picker-sheet';
import { useIsWide } from '@/ui/use-is-wide';
import { openHandIn } from '../queue-filter';

/** Starts on the oldest hand-in, to mark either all of it or one question across the class. */
export function GradeButtons({ assessment }: { assessment: StaffAssessment }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isWide = useIsWide();
  const [isChoosing, setChoosing] = useState(false);
  const start = useAction(openOldest, { refresh: false });

  async function openOldest(questionId: string | undefined): Promise<void> {
    const filter = { state: 'waiting', assessmentId: assessment.id, questionId } as const;
    const [oldest] = (await api.grading.queue({ ...filter, limit: 1 })).items;
    if (oldest) openHandIn(oldest.id, filter);
    else toast(t('grading.roster.nothingToGrade'));
  }

  const questions = assessment.questions.flatMap(({ id, type, prompt, points }, index) => {
    const label = t('submissions.question.number', { number: index + 1 });
    return points > 0 && !isChoice(type) ? { value: id, label, detail: excerpt(prompt) } : [];
  });

  return (
    <Inline wrap justify="flex-end">
      {questions.length > 1 && (
        <Button
          variant="secondary"
          label={t('grading.roster.byQuestion')}
          onPress={() => setChoosing(true)}
        />
      )}
      <Button
        grow={!isWide}
        label={t('grading.queue.start')}
        busy={start.busy}
        onPress={() => void start.run(undefined)}
      />
      {isChoosing && (
        <PickerSheet
          title={t('grading.roster.whichQuestion')}
          options={questions}
          value={undefined}
          onChange={(questionId) => void start.run(questionId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Inline>
  );
}
