import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { latePolicyText } from '@/features/submissions/labels';
import { ConflictSheet } from '@/platform/autosave/conflict-sheet';
import { useFormat } from '@/platform/format';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { SingleField } from './merge';
import { Anchor } from './spotlight';
import type { Conflict, Editor } from './use-editor';
import type { Values } from './values';

export function StartedNotice({ editor: { saved } }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  if (!saved?.attemptCount) return null;
  return (
    <Notice
      tone="note"
      message={t('assessments.started', { count: saved.attemptCount })}
      detail={t('assessments.startedDetail')}
    />
  );
}

export function ConflictNotices(props: { editor: Editor; conflict: Conflict }): ReactNode {
  const { t } = useTranslation();
  const { form, settle } = props.editor;
  const { theirs, clashes } = props.conflict;
  const [compared, setCompared] = useState<{ name: SingleField; mine: Values } | null>(null);

  function choose(name: SingleField, values: Values): void {
    form.setValue(name, values[name], { shouldDirty: true });
    settle(name);
    setCompared(null);
  }

  return (
    <Anchor name="conflict">
      <Stack>
        <Notice
          tone="note"
          message={t('assessments.conflict.merged')}
          detail={t('assessments.conflict.mergedDetail')}
        />
        {clashes.map((name) => (
          <Notice
            key={name}
            tone="warning"
            message={t('autosave.conflict', { label: t(`assessments.fields.${name}`) })}
            detail={t('autosave.compare')}
            onPress={() => setCompared({ name, mine: form.getValues() })}
          />
        ))}
      </Stack>
      {compared && (
        <ConflictSheet
          label={t(`assessments.fields.${compared.name}`)}
          mine={<Version name={compared.name} values={compared.mine} />}
          theirs={<Version name={compared.name} values={theirs} />}
          onKeepMine={() => choose(compared.name, compared.mine)}
          onTakeTheirs={() => choose(compared.name, theirs)}
          onClose={() => setCompared(null)}
        />
      )}
    </Anchor>
  );
}

function Version({ name, values }: { name: SingleField; values: Values }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  function describe(value: Values[SingleField]): string {
    if (value === null || value === '') return t('assessments.conflict.none');
    if (typeof value === 'boolean') return t(`assessments.conflict.${value ? 'on' : 'off'}`);
    if (typeof value === 'object') return latePolicyText(value);
    const isDate = name === 'opensAt' || name === 'dueAt' || name === 'closesAt';
    return isDate ? format.dateTime(String(value)) : String(value);
  }

  return <Text selectable>{describe(values[name])}</Text>;
}
