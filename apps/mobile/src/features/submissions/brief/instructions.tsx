import type { ParticipantAssessment } from '@lectern/core/contract/assessments';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileRow } from '@/features/assets/file-row';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Markdown } from '@/ui/markdown';
import { Section } from '@/ui/section';

interface Props {
  assessment: Pick<ParticipantAssessment, 'instructions' | 'attachments'>;
}

function isEmpty({ instructions, attachments }: Props['assessment']): boolean {
  return instructions === '' && attachments.length === 0;
}

function Contents({ assessment }: Props): ReactNode {
  return (
    <>
      {assessment.instructions !== '' && <Markdown text={assessment.instructions} />}
      {assessment.attachments.map((asset) => (
        <FileRow key={asset.id} asset={asset} />
      ))}
    </>
  );
}

export function Instructions({ assessment }: Props): ReactNode {
  const { t } = useTranslation();
  if (isEmpty(assessment)) return null;
  return (
    <Section title={t('submissions.brief.instructions')}>
      <Contents assessment={assessment} />
    </Section>
  );
}

/** At hand while answering, without pushing the first question off the screen. */
export function FoldedInstructions({ assessment }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (isEmpty(assessment)) return null;
  return (
    <>
      <ListRow
        icon="reader-outline"
        title={t(`submissions.brief.${isOpen ? 'hideInstructions' : 'showInstructions'}`)}
        badge={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Contents assessment={assessment} />}
    </>
  );
}
