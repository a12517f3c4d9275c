import { get, useFormState, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditorControl, Values } from './values';

/** Each message in a tree of form errors, with its path, as in `questions.2.prompt`. */
export function listErrors(tree: unknown, path = ''): [path: string, message: string][] {
  if (!tree || typeof tree !== 'object') return [];
  return Object.entries(tree).flatMap(([key, value]): [string, string][] => {
    if (key === 'message' && typeof value === 'string') return [[path, value]];
    if (key === 'ref') return [];
    return listErrors(value, key === 'root' ? path : [path, key].filter(Boolean).join('.'));
  });
}

/** The errors inside a list, by their path within it. The list's own has the path ''. */
export function useErrorsIn(
  control: EditorControl,
  name: FieldPath<Values>,
): Partial<Record<string, string>> {
  // react-hook-form changes its errors in place, which the React Compiler would not notice.
  'use no memo';
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name });
  return Object.fromEntries(
    listErrors(get(errors, name)).map(([path, sentence]) => [
      path,
      t(sentence, { defaultValue: sentence, keySeparator: false, nsSeparator: false }),
    ]),
  );
}
