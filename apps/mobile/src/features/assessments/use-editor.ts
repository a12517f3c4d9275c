import type { StaffAssessment } from '@lectern/core/contract/assessments';
import { changesScoring } from '@lectern/core/rules/question-edits';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, ApiError, hasCode } from '@/platform/api';
import { useApiForm, type ApiForm } from '@/platform/forms';
import { useConfirm, useToast } from '@/ui/overlay-provider';
import { goBack } from '@/ui/screen-header';
import { listErrors } from './field-errors';
import { changedFields, mergeEdits, pickFields, type SingleField } from './merge';
import type { Spot } from './spotlight';
import { useKeptWork, type KeptWork } from './use-kept-work';
import {
  asAsked,
  fieldNames,
  schemaFor,
  startingValues,
  toRequest,
  valuesOf,
  type Subject,
  type Values,
} from './values';

type Status = StaffAssessment['status'];

export interface Conflict {
  theirs: Values;
  clashes: SingleField[];
}

export interface Editor extends Subject {
  form: ApiForm<Values, Values>;
  /** Saves and leaves. Without a status it keeps the one that it has. */
  save: (status?: Status) => void;
  spot: Spot | null;
  show: (path: string) => void;
  /** Set once a colleague's newer edit has been merged in. */
  conflict: Conflict | null;
  settle: (name: SingleField) => void;
  kept: KeptWork;
}

/** The first of these paths in the order of the form. */
function firstOf(paths: string[]): string | undefined {
  return fieldNames.flatMap((name) => paths.filter((path) => path.split('.')[0] === name))[0];
}

export function useEditor(subject: Subject): Editor {
  const { courseId, kind, sectionId, saved } = subject;
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  /** The version on which the edits in the form were made. */
  const base = useRef(saved);
  const wantedStatus = useRef<Status>(undefined);
  const [spot, setSpot] = useState<Spot | null>(null);
  const [conflict, setConflict] = useState<Conflict | null>(null);

  const show = useCallback((path: string | undefined) => setSpot(path ? { path } : null), []);

  function send(values: Values): Promise<StaffAssessment> {
    const status = wantedStatus.current;
    const started = base.current;
    if (!started) {
      return api.assessments.create({
        ...toRequest(values),
        id: courseId,
        kind,
        sectionId,
        status,
      });
    }
    const names = changedFields(valuesOf(started), values);
    return api.assessments.update({
      ...toRequest(pickFields(values, names)),
      id: started.id,
      status,
      base: toRequest(pickFields(started, names)),
    });
  }

  async function leaveWith(result: StaffAssessment): Promise<void> {
    kept.forget();
    const status = wantedStatus.current;
    const before = base.current?.questions ?? [];
    const mayRegrade =
      kind !== 'survey' && result.attemptCount > 0 && changesScoring(before, result.questions);
    if (!mayRegrade) toast(status ? t(`assessments.savedAs.${result.status}`) : t('common.saved'));
    const regrades =
      mayRegrade &&
      (await confirm({
        title: t('assessments.regrade.title'),
        message: t('assessments.regrade.message'),
        confirmLabel: t('assessments.regrade.review'),
        cancelLabel: t('assessments.regrade.later'),
      }));
    if (regrades) router.replace(`/assessments/${result.id}/roster?regrade=1`);
    else goBack(`/courses/${courseId}/edit`);
  }

  const form = useApiForm({
    schema: schemaFor(kind),
    defaultValues: saved ? valuesOf(saved) : startingValues(kind),
    submit: send,
    onInvalid: (errors) => show(firstOf(listErrors(errors).map(([path]) => path))),
    onSuccess: (result) => void leaveWith(result),
    onError: (failure) => explain(failure),
  });
  const kept = useKeptWork(subject, form, base);

  async function takeInColleague(started: StaffAssessment): Promise<void> {
    const latest = await api.assessments.get({ id: started.id });
    if (latest.view !== 'staff') return;
    const typed = form.getValues();
    const mine = { ...typed, questions: typed.questions.map((each) => asAsked(kind, each)) };
    const theirs = valuesOf(latest);
    const { values, clashes } = mergeEdits(valuesOf(started), mine, theirs);
    base.current = latest;
    form.reset(theirs);
    form.reset(values, { keepDefaultValues: true });
    form.showError(undefined);
    setConflict({ theirs, clashes });
    show('conflict');
  }

  function explain(failure: unknown): void {
    if (base.current && hasCode(failure, 'edit_conflict')) {
      takeInColleague(base.current).catch(form.showError);
      return;
    }
    // A folded field is not on the screen, so the form has not placed its message.
    const messages = failure instanceof ApiError ? failure.fields : {};
    const path = firstOf(Object.keys(messages));
    if (!path) return;
    form.setError(path as FieldPath<Values>, { message: messages[path] });
    form.showError(undefined);
    show(path);
  }

  // The editor may open on cached data. Until something is typed, it follows the server.
  const { reset, getValues, busy } = form;
  const lastSeen = useRef(saved);
  useEffect(() => {
    if (!saved || saved === lastSeen.current) return;
    lastSeen.current = saved;
    const isEdited = base.current && changedFields(valuesOf(base.current), getValues()).length > 0;
    if (isEdited || busy) return;
    base.current = saved;
    reset(valuesOf(saved));
  }, [saved, busy, reset, getValues]);

  return {
    ...subject,
    form,
    spot,
    show,
    conflict,
    kept,
    save(status) {
      if (conflict?.clashes.length) return show('conflict');
      if (busy) return;
      wantedStatus.current = status;
      form.submit();
    },
    settle: (name) =>
      setConflict((now) => now && { ...now, clashes: now.clashes.filter((each) => each !== name) }),
  };
}
