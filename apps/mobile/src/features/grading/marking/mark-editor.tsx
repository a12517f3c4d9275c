import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FileInput } from '@/features/assets/file-field';
import { useFormat } from '@/platform/format';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-field';
import { isOvertaken, NO_PICK, resolved, shownMark, type Edit, type Line } from './marks';
import { RubricPicker } from './rubric-picker';
import { SavedComments } from './saved-comments';
import type { MarkingKeys } from './use-marking-keys';

interface Props {
  line: Line;
  uploadKey: string;
  error: string | undefined;
  disabled: boolean;
  /** Given to the one editor that the keyboard's shortcuts act on. */
  keys: MarkingKeys | undefined;
  onChange: (changes: Partial<Edit>) => void;
  onUploading: (isBusy: boolean) => void;
  onSubmit: () => void;
}

/** The mark and the feedback for one answer. An automatic mark's stay folded until asked for. */
export function MarkEditor(props: Props): ReactNode {
  const { line, uploadKey, error, disabled, keys, onChange, onUploading, onSubmit } = props;
  const { question, answer, edit } = line;
  const { pointsRef, feedbackRef, criterion } = keys ?? {};
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const [wantsFile, setWantsFile] = useState(false);

  const mark = shownMark(line);
  const { rubric } = question;
  const { feedback = answer.feedback ?? '', feedbackAssetId = answer.feedbackAssetId } = edit ?? {};
  const showsFile = wantsFile || feedbackAssetId !== null;
  const usesRubric = Array.isArray(mark);

  if (!(line.isByHand || isUnfolded || edit || feedback || showsFile)) {
    const label = t(
      question.points > 0 ? 'grading.marking.override' : 'grading.marking.addFeedback',
    );
    return (
      <Button
        variant="link"
        label={label}
        style={styles.unfold}
        onPress={() => setUnfolded(true)}
      />
    );
  }

  return (
    <Stack>
      {edit && isOvertaken(line) && !disabled && (
        <Conflict line={line} edit={edit} onChange={onChange} />
      )}
      {usesRubric && rubric && (
        <RubricPicker
          rubric={rubric}
          picks={mark}
          keyedCriterion={criterion}
          error={error}
          disabled={disabled}
          onChange={(picks) => onChange({ mark: picks })}
        />
      )}
      {!usesRubric && question.points > 0 && (
        <TextInput
          ref={pointsRef}
          selectTextOnFocus
          kind="decimal"
          label={t('grading.marking.points')}
          suffix={t('grading.marking.outOf', { total: question.points })}
          value={mark}
          error={error}
          disabled={disabled}
          onChange={(typed) => onChange({ mark: typed })}
          onSubmit={onSubmit}
        />
      )}
      <TextInput
        ref={feedbackRef}
        multiline
        label={t('grading.marking.feedback')}
        value={feedback}
        disabled={disabled}
        style={styles.feedback}
        onChange={(typed) => onChange({ feedback: typed })}
      />
      <SavedComments
        feedback={feedback}
        disabled={disabled}
        onChange={(text) => onChange({ feedback: text })}
      />
      {showsFile && (
        <FileInput
          label={t('grading.marking.feedbackFile')}
          uploadKey={uploadKey}
          value={feedbackAssetId}
          disabled={disabled}
          onChange={(assetId) => onChange({ feedbackAssetId: assetId })}
          onRemove={() => {
            setWantsFile(true);
            onChange({ feedbackAssetId: null });
          }}
          onBusyChange={onUploading}
        />
      )}
      <Inline wrap gap="xl">
        {!showsFile && (
          <Button
            variant="link"
            icon="attach-outline"
            label={t('grading.marking.attach')}
            onPress={() => setWantsFile(true)}
          />
        )}
        {rubric && (
          <Button
            variant="link"
            label={t(usesRubric ? 'grading.marking.usePoints' : 'grading.marking.useRubric')}
            disabled={disabled}
            onPress={() =>
              onChange({
                mark: usesRubric ? '' : (answer.rubricPicks ?? rubric.map(() => NO_PICK)),
              })
            }
          />
        )}
      </Inline>
    </Stack>
  );
}

function Conflict({
  line,
  edit,
  onChange,
}: Pick<Props, 'line' | 'onChange'> & { edit: Edit }): ReactNode {
  const { answer, question } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const message =
    answer.points === null
      ? t('grading.conflict.feedbackOnly')
      : t('grading.conflict.title', {
          points: format.points(answer.points),
          total: question.points,
        });

  return (
    <Notice icon="git-compare-outline" message={message} detail={t('grading.conflict.explanation')}>
      <Stack grow gap="sm">
        {answer.feedback && <Text selectable>{answer.feedback}</Text>}
        <Inline wrap gap="sm">
          {[true, false].map((keepMine) => (
            <Button
              key={String(keepMine)}
              compact
              variant="secondary"
              label={t(keepMine ? 'grading.conflict.keepMine' : 'grading.conflict.takeTheirs')}
              onPress={() => onChange(resolved(answer, edit, keepMine))}
            />
          ))}
        </Inline>
      </Stack>
    </Notice>
  );
}

const styles = StyleSheet.create({
  unfold: { alignSelf: 'flex-start' },
  feedback: { minHeight: 72 },
});
