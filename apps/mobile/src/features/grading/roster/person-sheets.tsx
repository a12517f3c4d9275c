import { contract } from '@lectern/core/contract';
import type { StaffAssessment } from '@lectern/core/contract/assessments';
import type { RosterEntry } from '@lectern/core/contract/grading';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { InstantField } from '@/platform/instant-field';
import { ActionMenu } from '@/ui/action-menu';
import { Text } from '@/ui/text';
import { HistorySheet } from '../history';
import { openHandIn } from '../queue-filter';
import { ExtensionSheet } from './extension-sheet';

export interface OpenFor {
  person: RosterEntry;
  sheet?: 'menu' | 'extension' | 'paper' | 'history';
}

interface Props {
  assessment: StaffAssessment;
  open: OpenFor;
  onChange: (open: OpenFor) => void;
}

/** What can be done for one person: a menu, and the sheets that it leads to. */
export function PersonSheets({ assessment, open: { person, sheet }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const allow = useAction(api.grading.setAllowance, { confirmation: t('common.saved') });
  const whose = { id: assessment.id, memberId: person.id };
  const deadline = assessment.dueAt ?? assessment.closesAt;
  const isExcused = person.standing === 'excused';
  const common = { assessmentId: assessment.id, person, onClose: () => onChange({ person }) };

  if (sheet === 'extension' && deadline) return <ExtensionSheet {...common} deadline={deadline} />;
  if (sheet === 'paper') return <PaperSheet {...common} />;
  if (sheet === 'history') return <HistorySheet {...common} questions={assessment.questions} />;
  return (
    <ActionMenu
      title={person.name}
      visible={sheet === 'menu'}
      onClose={common.onClose}
      actions={[
        deadline !== null && {
          icon: 'time-outline',
          label: t('grading.extension.title'),
          onPress: () => onChange({ person, sheet: 'extension' }),
        },
        person.extendedTo !== null && {
          icon: 'arrow-undo-outline',
          label: t('grading.extension.remove'),
          onPress: () => void allow.run({ ...whose, extendedTo: null }),
        },
        {
          icon: 'hand-left-outline',
          label: t(isExcused ? 'grading.roster.unexcuse' : 'grading.roster.excuse'),
          detail: isExcused ? undefined : t('grading.roster.excuseDetail'),
          onPress: () => void allow.run({ ...whose, excused: !isExcused }),
        },
        assessment.status !== 'draft' && {
          icon: 'document-text-outline',
          label: t('grading.paper.title'),
          onPress: () => onChange({ person, sheet: 'paper' }),
        },
        {
          icon: 'list-outline',
          label: t('grading.history.title'),
          onPress: () => onChange({ person, sheet: 'history' }),
        },
      ]}
    />
  );
}

function PaperSheet(props: {
  assessmentId: string;
  person: RosterEntry;
  onClose: () => void;
}): ReactNode {
  const { assessmentId, person, onClose } = props;
  const { t } = useTranslation();
  const form = useApiForm({
    schema: contract.grading.recordOnPaper.input.required(),
    defaultValues: { submittedAt: startOfMinute(serverNow()).toISOString() },
    submit: (values) =>
      api.grading.recordOnPaper({ id: assessmentId, memberId: person.id, ...values }),
    onSuccess({ id }) {
      onClose();
      openHandIn(id);
    },
  });
  return (
    <FormSheet
      title={t('grading.paper.title')}
      form={form}
      submitLabel={t('grading.paper.submit')}
      onClose={onClose}
    >
      <Text variant="cardTitle">{person.name}</Text>
      <InstantField
        control={form.control}
        name="submittedAt"
        label={t('grading.paper.label')}
        timeLabel={t('grading.time')}
      />
    </FormSheet>
  );
}
