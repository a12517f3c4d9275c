import { groupBy } from '@lectern/core/rules/lists';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Chip } from '@/ui/chip';
import { Inline, Stack } from '@/ui/layout';
import { TextInput } from '@/ui/text-field';
import { useField } from '@/ui/use-field';
import { Anchor } from '../spotlight';
import type { EditorControl, Values } from '../values';

const MAX_SUGGESTIONS = 6;

interface Props {
  control: EditorControl;
  name: `questions.${number}.outcomeTag`;
  courseId: string;
}

function caseless(tag: string): string {
  return tag.trim().toLowerCase();
}

/** Suggests the tags in use here and elsewhere in the course, then the course's own outcomes. */
export function OutcomeField({ control, name, courseId }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<string, Values, Values>({ control, name });
  const questions = useWatch({ control, name: 'questions' });
  const inCourse = useApiQuery(api.library.outcomeTags, { id: courseId }).data?.items ?? [];
  const outcomes = useApiQuery(api.courses.get, { id: courseId }).data?.outcomes ?? [];
  const known = [
    ...questions.flatMap(({ outcomeTag }) => outcomeTag ?? []),
    ...inCourse,
    ...outcomes,
  ];
  const typed = caseless(value ?? '');
  const suggestions = [...groupBy(known, caseless)]
    .filter(([tag]) => tag !== typed && tag !== '' && tag.includes(typed))
    .flatMap(([, spellings]) => spellings.slice(0, 1))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <Anchor name={name}>
      <Stack gap="sm">
        <TextInput
          label={t('assessments.question.outcomeTag')}
          hint={t('assessments.question.outcomeHint')}
          value={value ?? ''}
          error={error}
          onChange={(text) => onChange(text || null)}
        />
        {suggestions.length > 0 && (
          <Inline wrap gap="sm">
            {suggestions.map((tag) => (
              <Chip key={tag} label={tag} onPress={() => onChange(tag)} />
            ))}
          </Inline>
        )}
      </Stack>
    </Anchor>
  );
}
