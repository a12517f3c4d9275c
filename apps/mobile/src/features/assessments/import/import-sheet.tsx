import type { QuestionFields } from '@lectern/core/contract/questions';
import {
  MAX_IMPORT_LENGTH,
  readQuestions,
  type QuestionImport,
} from '@lectern/core/rules/question-import';
import type { Reading } from '@lectern/core/rules/question-readings';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/platform/actions';
import { DeviceError } from '@/platform/api';
import { FormError } from '@/platform/forms';
import { i18n } from '@/platform/i18n';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { pickDocuments } from '@/platform/uploads';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { TextInput } from '@/ui/text-field';
import { InBatches } from '../in-batches';
import { readText } from './read-text';
import { ReadingCard } from './reading-card';

interface Props {
  /** How many more questions fit. */
  room: number;
  onAdd: (questions: QuestionFields[]) => void;
  onClose: () => void;
}

function read(text: string): QuestionImport {
  return readQuestions(text, i18n.t('assessments.import.words', { returnObjects: true }));
}

/** Gives '' if nothing is chosen. */
async function pickText(): Promise<string> {
  const [file] = await pickDocuments();
  if (!file) return '';
  if ((file.sizeBytes ?? 0) > MAX_IMPORT_LENGTH) {
    throw new DeviceError(i18n.t('assessments.import.refusals.tooLong'));
  }
  const text = await readText(file);
  const outcome = read(text);
  if ('refusal' in outcome) {
    throw new DeviceError(i18n.t(`assessments.import.refusals.${outcome.refusal}`));
  }
  return text;
}

function questionsIn(readings: Reading[]): QuestionFields[] {
  return readings.flatMap((reading) => ('question' in reading ? [reading.question] : []));
}

/** A file's text lands in the box, where a bad question can be put right. */
export function ImportSheet({ room, onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [fileError, setFileError] = useState<unknown>();
  const leave = useLeaveGuard(text.trim() !== '');
  const settled = useDeferredValue(text);
  const outcome = settled.trim() === '' ? null : read(settled);
  const found = outcome && 'readings' in outcome ? questionsIn(outcome.readings) : [];
  const taken = found.slice(0, room);

  function take(next: string): void {
    setText(next);
    setFileError(undefined);
  }
  const pick = useAction(pickText, { refresh: false, onSuccess: take, onError: setFileError });

  return (
    <Sheet
      title={t('assessments.import.title')}
      subtitle={t('assessments.import.subtitle')}
      onClose={() => leave(onClose)}
      toolbar={
        <TextInput
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          label={t('assessments.import.text')}
          placeholder={t('assessments.import.example')}
          value={text}
          onChange={take}
          style={text ? styles.filled : styles.empty}
        />
      }
      footer={
        <>
          {found.length > room && (
            <Notice
              tone="warning"
              message={t('assessments.import.noRoom', { room, count: found.length - room })}
            />
          )}
          <Button
            label={t('assessments.import.add', { count: taken.length })}
            disabled={taken.length === 0 || settled !== text}
            onPress={() => onAdd(taken)}
          />
        </>
      }
    >
      {text === '' && (
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('assessments.import.chooseFile')}
          onPress={pick.run}
        />
      )}
      <FormError error={fileError} />
      {outcome && <Outcome outcome={outcome} onClear={() => leave(() => take(''))} />}
    </Sheet>
  );
}

function Outcome({
  outcome,
  onClear,
}: {
  outcome: QuestionImport;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if ('refusal' in outcome) {
    return <Notice tone="warning" message={t(`assessments.import.refusals.${outcome.refusal}`)} />;
  }
  const { format, readings } = outcome;
  const leftOut = readings.filter((reading) => 'problem' in reading);
  const ready = readings.filter((reading) => 'question' in reading);
  const noted = ready.filter(({ note }) => note);
  const badCount = leftOut.filter(({ problem }) => problem !== 'heading').length;

  return (
    <Stack>
      <Inline justify="space-between">
        <Inline grow wrap gap="sm">
          <Badge label={t(`assessments.import.formats.${format}`)} />
          <Badge tone="good" label={t('assessments.import.ready', { count: ready.length })} />
          {badCount > 0 && (
            <Badge tone="warning" label={t('assessments.import.leftOut', { count: badCount })} />
          )}
        </Inline>
        <Button variant="link" label={t('common.clear')} onPress={onClear} />
      </Inline>
      <InBatches items={[...leftOut, ...noted, ...ready.filter(({ note }) => !note)]}>
        {(reading) => <ReadingCard key={reading.line} reading={reading} />}
      </InBatches>
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { height: 230 },
  filled: { height: 112 },
});
