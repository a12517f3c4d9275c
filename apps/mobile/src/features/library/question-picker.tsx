import type { FoundQuestion } from '@lectern/core/contract/library';
import type { Question } from '@lectern/core/contract/questions';
import { groupBy } from '@lectern/core/rules/lists';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { excerpt } from '@/ui/excerpt';
import { Icon } from '@/ui/icon';
import { Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SearchInput } from '@/ui/search-input';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { describeQuestion } from './labels';
import { SearchResults, useSearch } from './search-results';

interface Props {
  inSurveys: boolean;
  /** The assessment being edited. */
  exceptIn: string | undefined;
  /** How many more questions it can take. */
  room: number;
  onPick: (questions: Question[]) => void;
  onClose: () => void;
}

function keyOf({ assessmentId, question }: FoundQuestion): string {
  return assessmentId + question.id;
}

/** What is picked stays picked from one search to the next. */
export function QuestionPicker({ inSurveys, exceptIn, room, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { input, request } = useSearch();
  const query = usePagedQuery(api.library.questions, { ...request, inSurveys, exceptIn });
  const [picked, setPicked] = useState<FoundQuestion[]>([]);
  const pickedKeys = new Set(picked.map(keyOf));

  function pick(found: FoundQuestion[]): void {
    setPicked([...picked, ...found.filter((each) => !pickedKeys.has(keyOf(each)))]);
  }

  function toggle(found: FoundQuestion): void {
    if (pickedKeys.has(keyOf(found)))
      setPicked(picked.filter((each) => keyOf(each) !== keyOf(found)));
    else pick([found]);
  }

  return (
    <Sheet
      title={t('library.questions.title')}
      subtitle={t('library.questions.subtitle')}
      toolbar={<SearchInput label={t('library.questions.search')} {...input} />}
      onClose={onClose}
      footer={
        <>
          {picked.length > room && (
            <Notice tone="warning" message={t('library.questions.noRoom', { count: room })} />
          )}
          <Button
            label={t('library.questions.add', { count: picked.length })}
            disabled={picked.length === 0 || picked.length > room}
            onPress={() => onPick(picked.map(({ question }) => question))}
          />
        </>
      }
    >
      <SearchResults
        query={query}
        search={request.search}
        empty={
          <EmptyState
            icon="albums-outline"
            title={t('library.questions.emptyTitle')}
            message={t('library.questions.emptyMessage')}
          />
        }
      >
        {(items) =>
          [...groupBy(items, (item) => item.assessmentId)].map(([assessmentId, group]) => (
            <Stack key={assessmentId} gap="sm">
              {group[0] && <GroupHeading found={group[0]} onPickAll={() => pick(group)} />}
              {group.map((found) => (
                <FoundRow
                  key={found.question.id}
                  question={found.question}
                  isPicked={pickedKeys.has(keyOf(found))}
                  onPress={() => toggle(found)}
                />
              ))}
            </Stack>
          ))
        }
      </SearchResults>
    </Sheet>
  );
}

function GroupHeading(props: { found: FoundQuestion; onPickAll: () => void }): ReactNode {
  const { t } = useTranslation();
  const { assessmentTitle, courseTitle } = props.found;
  return (
    <Inline>
      <Stack grow gap="xs">
        <Text variant="strong" level={3}>
          {assessmentTitle}
        </Text>
        <Text variant="detail">{courseTitle}</Text>
      </Stack>
      <Button
        variant="link"
        label={t('library.questions.all')}
        accessibilityLabel={t('library.questions.allOf', { title: assessmentTitle })}
        onPress={props.onPickAll}
      />
    </Inline>
  );
}

function FoundRow(props: {
  question: Question;
  isPicked: boolean;
  onPress: () => void;
}): ReactNode {
  const { question, isPicked, onPress } = props;
  const title = excerpt(question.prompt);
  return (
    <Touchable role="checkbox" aria-label={title} aria-checked={isPicked} onPress={onPress}>
      <ListRow
        title={title}
        detail={describeQuestion(question)}
        leading={
          <Icon
            name={isPicked ? 'checkbox' : 'square-outline'}
            size={22}
            tone={isPicked ? 'primary' : 'muted'}
          />
        }
      />
    </Touchable>
  );
}
