import type { AttemptSummary } from '@lectern/core/contract/assessments';
import type { HistoryEntry } from '@lectern/core/contract/grading';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Badge } from '@/ui/badge';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { HandInBadge } from './hand-in-badge';
import { changeLabel, handInLabel } from './labels';
import { openHandIn } from './queue-filter';

export function AttemptList(props: {
  title: string;
  attempts: AttemptSummary[];
  onOpen?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const handIns = props.attempts.filter(({ status }) => status !== 'in_progress');
  if (handIns.length === 0) return null;
  return (
    <Section title={props.title}>
      {handIns.map((attempt) => (
        <ListRow
          key={attempt.id}
          title={t('grading.attempt', { number: attempt.attempt })}
          detail={handInLabel(attempt, format)}
          badge={<HandInBadge attempt={attempt} />}
          onPress={() => {
            props.onOpen?.();
            openHandIn(attempt.id);
          }}
        />
      ))}
    </Section>
  );
}

interface Props {
  assessmentId: string;
  person: { id: string; name: string };
  /** In order, so that a mark can say which question it was for. */
  questions: { id: string }[];
  onClose: () => void;
}

/** One person's attempts, and every change to their grade. */
export function HistorySheet({ assessmentId, person, questions, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApiQuery(api.grading.history, { id: assessmentId, memberId: person.id });

  function titleOf({ event, questionId }: HistoryEntry): string {
    const number = questions.findIndex(({ id }) => id === questionId) + 1;
    const which =
      number > 0 && questions.length > 1 && t('submissions.question.number', { number });
    return joinDetails(t(`grading.history.events.${event}`), which);
  }

  function figuresOf({ event, before, after }: HistoryEntry): ReactNode {
    const show = event === 'marked' ? format.points : format.percent;
    return after !== null && <Badge label={changeLabel(before, after, show)} />;
  }

  return (
    <Sheet title={t('grading.history.title')} subtitle={person.name} onClose={onClose}>
      <QueryView query={query}>
        {({ items, attempts }) => (
          <>
            <AttemptList
              title={t('grading.history.attempts')}
              attempts={attempts}
              onOpen={onClose}
            />
            <Section title={t('grading.history.changes')}>
              {items.length === 0 && <Text tone="muted">{t('grading.history.empty')}</Text>}
              {items.map((entry) => (
                <ListRow
                  key={entry.id}
                  title={titleOf(entry)}
                  detail={joinDetails(entry.actorName, format.dateTime(entry.at))}
                  badge={figuresOf(entry)}
                />
              ))}
            </Section>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
