import { mergeQuestions } from '@lectern/core/rules/question-edits';
import isEqual from 'fast-deep-equal';
import { fieldNames, type FieldName, type Values } from './values';

/** The fields that cannot hold two people's versions at once. */
export type SingleField = Exclude<FieldName, 'questions' | 'attachments'>;

export function changedFields(before: Values, after: Values): FieldName[] {
  return fieldNames.filter((name) => !isEqual(before[name], after[name]));
}

export function pickFields<Source extends Record<FieldName, unknown>>(
  source: Source,
  names: FieldName[],
): Partial<Pick<Source, FieldName>> {
  return Object.fromEntries(names.map((name) => [name, source[name]])) as Partial<Source>;
}

function mergeAttachments(base: Values, mine: Values, theirs: Values): Values['attachments'] {
  const has = ({ attachments }: Values, id: string): boolean =>
    attachments.some((file) => file.id === id);
  return [
    ...theirs.attachments.filter(({ id }) => has(mine, id) || !has(base, id)),
    ...mine.attachments.filter(({ id }) => !has(theirs, id) && !has(base, id)),
  ];
}

/** Lays my edits over a colleague's. `clashes` hold my version, and need a choice. */
export function mergeEdits(
  base: Values,
  mine: Values,
  theirs: Values,
): { values: Values; clashes: SingleField[] } {
  const edited = changedFields(base, mine);
  const clashes = changedFields(base, theirs)
    .filter((name) => name !== 'questions' && name !== 'attachments')
    .filter((name) => edited.includes(name) && !isEqual(mine[name], theirs[name]));
  const questions = mergeQuestions({
    base: base.questions,
    mine: mine.questions,
    theirs: theirs.questions,
  });
  const attachments = mergeAttachments(base, mine, theirs);
  return { values: { ...theirs, ...pickFields(mine, edited), questions, attachments }, clashes };
}
