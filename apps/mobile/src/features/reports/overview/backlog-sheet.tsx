import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { InstitutionProps } from './replies';

export type Trainer = InstitutionProps['report']['trainers'][number];

interface Props {
  trainer: Trainer;
  onClose: () => void;
}

/** What waits in one trainer's courses. Each row opens the grading queue on that assessment. */
export function BacklogSheet({ trainer: { name, backlog }, onClose }: Props): ReactNode {
  const { t } = useTranslation();

  function openQueue(assessmentId: string): void {
    onClose();
    router.navigate({ pathname: '/grading', params: { assessmentId } });
  }

  return (
    <Sheet title={t('reports.institution.backlogOf', { name })} onClose={onClose}>
      {backlog.length === 0 && <Text>{t('reports.institution.noBacklog')}</Text>}
      {backlog.map(({ assessmentId, title, courseTitle, waiting }) => (
        <ListRow
          key={assessmentId}
          title={title}
          detail={joinDetails(
            courseTitle,
            t('reports.institution.waitingCount', { count: waiting }),
          )}
          onPress={() => openQueue(assessmentId)}
        />
      ))}
    </Sheet>
  );
}
