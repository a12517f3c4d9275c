import isEqual from 'fast-deep-equal';
import { hasCode } from '../api';
import { currentCaller } from '../api/caller';
import { isOnline } from '../network';
import {
  fieldErrorsOf,
  holdupOf,
  isInStep,
  pick,
  savedFields,
  toKeep,
  type Edit,
  type Fields,
  type Holdup,
  type KeptEdits,
  type Part,
} from './edits';
import { keptValue } from './kept-value';

const TYPING_PAUSE_MS = 800;

export interface Source<Saved, Values = Fields, Change = Fields, Name extends string = string> {
  /** The record as last read. */
  saved: Saved;
  parts: Record<Name, Part<Change>>;
  toValues(saved: Saved): Values;
  /** Sends one part, with `base` for the server's check, and gives the record as it then is. */
  save(change: Change, base: Fields): Promise<Saved>;
  /** Reads the record again, after a colleague's edit has been caught. */
  reload(): Promise<unknown>;
}

export interface Held<Name extends string = string> {
  part: Name;
  reason: Holdup;
  failure: unknown;
}

interface Progress {
  isSaving: boolean;
  held: Held[];
  fieldErrors: [path: string, sentence: string][];
}

interface Autosaver<Saved> {
  subscribe(this: void, listener: () => void): () => void;
  progress(this: void): Progress;
  /** Takes in a newer record, except where the user has typed. */
  follow(source: Source<Saved>): void;
  noteValues(values: Fields): void;
  restoreKept(): Promise<void>;
  /** Saves what can be saved, failures included, and says whether that was everything. */
  flush(this: void): Promise<boolean>;
  confirm(this: void, part: string): void;
  keepMine(this: void, part: string): void;
  discard(this: void, part: string): void;
}

/** Saves a form part by part, one request at a time. `fill` writes into the form. */
export function createAutosaver<Saved extends object>(
  key: string,
  firstSource: Source<Saved>,
  fill: (values: Fields) => void,
): Autosaver<Saved> {
  const { memberId } = currentCaller();
  const kept = keptValue<KeptEdits>(memberId, key);
  const edits = new Map<string, Edit>();
  const listeners = new Set<() => void>();
  let source = firstSource;
  let saved = source.saved;
  let shown = copy(source.toValues(saved));
  let progress: Progress = { isSaving: false, held: [], fieldErrors: [] };
  let pause: ReturnType<typeof setTimeout> | undefined;
  let isFilling = false;
  let sending: Promise<void> | undefined;

  function openEdits() {
    return Object.entries(source.parts).flatMap(([name, part]) => {
      const edit = edits.get(name);
      return edit ? [{ name, part, edit, holdup: holdupOf(part, edit, saved) }] : [];
    });
  }

  function show(values: Fields): void {
    shown = { ...shown, ...copy(values) };
    isFilling = true;
    fill(copy(values));
    isFilling = false;
  }

  /** Drops the edits that change nothing, shows the record wherever there is none, and reports. */
  function settle(): void {
    const values = source.toValues(saved);
    for (const [name, part] of Object.entries(source.parts)) {
      const typed = pick(shown, part.fields);
      const stored = pick(values, part.fields);
      const agrees = isEqual(typed, stored) || isInStep(part, typed, saved);
      // A request under way may yet change the record.
      if (agrees && !sending) edits.delete(name);
      else if (!agrees && !edits.has(name)) show(stored);
    }
    report();
  }

  function report(): void {
    // Nobody is told of a mistake in the middle of a word.
    const isNews = (name: string, holdup: Holdup): boolean =>
      holdup !== 'invalid' || !pause || progress.held.some(({ part }) => part === name);
    const open = openEdits();
    const held = open.flatMap(({ name, holdup, ...rest }) =>
      holdup && isNews(name, holdup) ? [{ name, holdup, ...rest }] : [],
    );
    const next: Progress = {
      isSaving: held.length < open.length,
      held: held.map(({ name, holdup, edit }) => ({
        part: name,
        reason: holdup,
        failure: edit.failure,
      })),
      fieldErrors: held.flatMap(({ part, edit }) => fieldErrorsOf(part, edit)),
    };
    if (isEqual(next, progress)) return;
    progress = next;
    listeners.forEach((listener) => listener());
  }

  function commit(): void {
    settle();
    kept.write(toKeep(edits));
  }

  async function send(name: string, part: Part, edit: Edit): Promise<void> {
    const { typed } = edit;
    const change = part.schema.parse(typed);
    edit.base = savedFields(part, saved);
    edit.sent = change;
    commit();
    try {
      saved = await source.save(change, edit.base);
      edit.base = savedFields(part, saved);
      if (edit.typed === typed) edits.delete(name);
    } catch (failure) {
      if (hasCode(failure, 'edit_conflict')) await source.reload();
      if (edit.typed === typed) edit.failure = failure;
    }
  }

  async function sendAll(): Promise<void> {
    while (!pause && isOnline() && currentCaller().memberId === memberId) {
      const next = openEdits().find(({ holdup }) => !holdup);
      if (!next) return;
      await send(next.name, next.part, next.edit);
    }
  }

  function saveNow(): Promise<void> {
    clearTimeout(pause);
    pause = undefined;
    if (edits.size === 0) return Promise.resolve();
    // Begun a moment later, so that `sending` is set by then.
    sending ??= Promise.resolve()
      .then(sendAll)
      .finally(() => {
        sending = undefined;
        commit();
      });
    return sending;
  }

  function amend(name: string, change: (part: Part) => Partial<Edit>): void {
    const open = openEdits().find((each) => each.name === name);
    if (open) Object.assign(open.edit, change(open.part), { failure: undefined });
    void saveNow();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    progress: () => progress,

    follow(next) {
      if (next.saved !== source.saved) saved = next.saved;
      source = next;
      settle();
      // The newer record may have lifted a holdup.
      if (progress.isSaving && !pause) void saveNow();
    },

    noteValues(values) {
      if (isFilling) return;
      const changed = Object.entries(source.parts).filter(
        ([, { fields }]) => !isEqual(pick(values, fields), pick(shown, fields)),
      );
      if (changed.length === 0) return;
      shown = copy(values);
      for (const [name, part] of changed) {
        const edit = edits.get(name) ?? { typed: {}, base: savedFields(part, saved) };
        const typed = pick(shown, part.fields);
        edits.set(name, Object.assign(edit, { typed, confirmed: false, failure: undefined }));
      }
      clearTimeout(pause);
      pause = setTimeout(() => void saveNow(), TYPING_PAUSE_MS);
      commit();
    },

    async restoreKept() {
      for (const [name, edit] of (await kept.read()) ?? []) {
        if (edits.has(name) || !(name in source.parts)) continue;
        edits.set(name, edit);
        show(edit.typed);
      }
      settle();
      await saveNow();
    },

    async flush() {
      edits.forEach((edit) => (edit.failure = undefined));
      await saveNow();
      return edits.size === 0;
    },

    confirm: (name) => amend(name, () => ({ confirmed: true })),

    keepMine: (name) =>
      amend(name, (part) => ({ base: savedFields(part, saved), confirmed: true })),

    discard(name) {
      edits.delete(name);
      commit();
    },
  };
}

/** react-hook-form changes its nested values in place. */
function copy(values: Fields): Fields {
  return structuredClone(values);
}
