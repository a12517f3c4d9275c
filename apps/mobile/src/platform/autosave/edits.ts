import isEqual from 'fast-deep-equal';
import type * as z from 'zod';
import { ApiError, errorText } from '../api';

export type Fields = Record<string, unknown>;

/** Fields of a form that are checked and saved together, apart from all the others. */
export interface Part<Change = Fields> {
  fields: readonly string[];
  /** The record's fields that it sets, where they are not named as the form's are. */
  saves?: readonly string[];
  /** Turns the typed fields into the request. */
  schema: z.ZodType<Change>;
  /** It waits for `confirm`, because a half-typed value would do harm. */
  needsConfirming?: boolean;
}

/** What has been typed into a part, and is not yet on the server. */
export interface Edit {
  typed: Fields;
  /** The record's fields as they were when the typing began. */
  base: Fields;
  /** The last request, which may have arrived although no reply came. */
  sent?: Fields;
  confirmed?: boolean;
  failure?: unknown;
}

/** Why an edit is not being saved. */
export type Holdup = 'conflict' | 'invalid' | 'unconfirmed' | 'failed';

export function pick(source: object, names: readonly string[]): Fields {
  return Object.fromEntries(Object.entries(source).filter(([name]) => names.includes(name)));
}

export function savedFields(part: Part, saved: object): Fields {
  return pick(saved, part.saves ?? part.fields);
}

/** Whether saving what is typed would change nothing, as with "25" for a price of 25.00. */
export function isInStep(part: Part, typed: Fields, saved: object): boolean {
  return isEqual(part.schema.safeParse(typed).data, savedFields(part, saved));
}

export function holdupOf(part: Part, edit: Edit, saved: object): Holdup | undefined {
  const current = savedFields(part, saved);
  if (!isEqual(current, edit.base) && !isEqual(current, edit.sent)) return 'conflict';
  if (!part.schema.safeParse(edit.typed).success) return 'invalid';
  if (part.needsConfirming && !edit.confirmed) return 'unconfirmed';
  return edit.failure ? 'failed' : undefined;
}

/** The sentences that belong beside a part's fields, each with its path. */
export function fieldErrorsOf(part: Part, { typed, failure }: Edit): [string, string][] {
  const { error } = part.schema.safeParse(typed);
  if (error) return error.issues.map(({ path, message }) => [path.join('.'), message]);
  const isAboutTheValue = failure instanceof ApiError && Object.keys(failure.fields).length > 0;
  if (!isAboutTheValue || failure.code === 'edit_conflict') return [];
  return [[String(part.fields[0]), failureText(failure)]];
}

export function failureText(failure: unknown): string {
  const [aboutAField] = failure instanceof ApiError ? Object.values(failure.fields) : [];
  return aboutAField ?? errorText(failure);
}

export type KeptEdits = [part: string, edit: Edit][];

/** What of them can be kept on the device, if anything. */
export function toKeep(edits: Map<string, Edit>): KeptEdits | undefined {
  const kept: KeptEdits = [...edits]
    // An unreadable number is NaN, and would come back from JSON as an empty field.
    .filter(([, { typed }]) => isEqual(typed, JSON.parse(JSON.stringify(typed))))
    .map(([name, { typed, base, sent }]) => [name, { typed, base, sent }]);
  return kept.length > 0 ? kept : undefined;
}
