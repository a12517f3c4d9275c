import { latePolicy } from '@lectern/core/contract/assessments';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { latePolicyText } from '@/features/submissions/labels';
import { useFormat } from '@/platform/format';
import { ChoiceField } from '@/ui/choice-field';
import { Fold } from '@/ui/fold';
import { Icon, type IconName } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';
import { Stack } from '@/ui/layout';
import { NumberField } from '@/ui/number-field';
import { SwitchField } from '@/ui/switch-field';
import { Anchor, useUnfolding } from '../spotlight';
import type { Editor } from '../use-editor';
import type { FieldName } from '../values';
import { DateSetting, mainDateOf, TimeLimit, type DateName } from './date-settings';
import { HeldGrades } from './held-grades';
import { LatePolicyFields } from './late-policy';

const DATES: DateName[] = ['opensAt', 'dueAt', 'closesAt'];
const ATTEMPTS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

interface Props {
  editor: Editor;
}

export function Settings({ editor }: Props): ReactNode {
  return (
    <Stack>
      <Dates editor={editor} />
      {editor.kind !== 'survey' && (
        <>
          <LateWork editor={editor} />
          <Results editor={editor} />
        </>
      )}
    </Stack>
  );
}

interface GroupProps {
  name: 'dates' | 'late' | 'results';
  icon: IconName;
  summary: string;
  fields: FieldName[];
  children: ReactNode;
}

function Group({ name, icon, summary, fields, children }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useUnfolding(fields);
  return (
    <Fold
      title={t(`assessments.folds.${name}`)}
      summary={summary.charAt(0).toUpperCase() + summary.slice(1)}
      leading={<Icon name={icon} size={22} />}
      isOpen={isOpen}
      onToggle={() => setOpen(!isOpen)}
    >
      {children}
    </Fold>
  );
}

function Dates({ editor: { kind, saved, form } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;
  const [opensAt, dueAt, closesAt] = useWatch({ control, name: ['opensAt', 'dueAt', 'closesAt'] });
  const folded = DATES.filter((name) => name !== mainDateOf(kind));
  const isFeedback = saved?.isFeedback;
  const undated = t(isFeedback ? 'syllabus.afterLastSession' : 'assessments.folds.opensAtOnce');
  const dated = (event: 'opens' | 'due' | 'closes', instant: string): string =>
    t(`syllabus.${event}`, { date: format.dateTime(instant) });
  const summary = joinDetails(
    opensAt ? dated('opens', opensAt) : undated,
    dueAt && folded.includes('dueAt') && dated('due', dueAt),
    closesAt ? dated('closes', closesAt) : t('assessments.folds.neverCloses'),
  );

  return (
    <Group name="dates" icon="calendar-outline" summary={summary} fields={folded}>
      {folded.map((name) => (
        <DateSetting
          key={name}
          control={control}
          name={name}
          hint={t(
            `assessments.hints.${isFeedback && name === 'opensAt' ? 'feedbackOpensAt' : name}`,
          )}
        />
      ))}
    </Group>
  );
}

function LateWork({ editor: { form } }: Props): ReactNode {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control, name: 'latePolicy' });
  const policy = latePolicy.safeParse(typed).data;
  const unsettled = t(typed ? 'assessments.late.enable' : 'assessments.late.none');
  const summary = policy ? latePolicyText({ ...policy, graceMin: 0, floorPct: 0 }) : unsettled;
  return (
    <Anchor name="latePolicy">
      <Group name="late" icon="time-outline" summary={summary} fields={['latePolicy']}>
        <LatePolicyFields control={form.control} />
      </Group>
    </Anchor>
  );
}

function Results({ editor: { kind, saved, form } }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [count, percent, timeLimitMin, holdGrades, keysReleased] = useWatch({
    control,
    name: ['attemptsAllowed', 'passPct', 'timeLimitMin', 'holdGrades', 'keysReleased'],
  });
  const summary = joinDetails(
    t('assessments.folds.attempts', { count }),
    Boolean(timeLimitMin) && t('sessions.minutes', { count: timeLimitMin ?? 0 }),
    percent > 0 && t('assessments.folds.passMark', { percent }),
    holdGrades && t('assessments.folds.gradesHeld'),
    keysReleased && t('assessments.folds.keyShown'),
  );
  const isExam = kind === 'exam';
  const switchFor = (name: 'holdGrades' | 'keysReleased'): ReactNode => (
    <SwitchField
      inner
      control={control}
      name={name}
      label={t(`assessments.fields.${name}`)}
      detail={t(`assessments.hints.${name}`)}
    />
  );

  return (
    <Group
      name="results"
      icon="ribbon-outline"
      summary={summary}
      fields={isExam ? ['passPct'] : ['passPct', 'timeLimitMin']}
    >
      <ChoiceField
        control={control}
        name="attemptsAllowed"
        label={t('assessments.fields.attemptsAllowed')}
        options={ATTEMPTS}
      />
      {!isExam && <TimeLimit control={control} />}
      <Anchor name="passPct">
        <NumberField
          control={control}
          name="passPct"
          label={t('assessments.fields.passPct')}
          hint={t('assessments.hints.passPct')}
          suffix="%"
        />
      </Anchor>
      {switchFor('holdGrades')}
      {saved && !holdGrades && <HeldGrades assessmentId={saved.id} />}
      {switchFor('keysReleased')}
    </Group>
  );
}
