import {
  unprovedChoices,
  type ImportedList,
  type ListRow,
  type UnprovedChoice,
} from '@lectern/core/contract/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBox } from '@/features/desk/selection-box';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { ChoiceInput } from '@/ui/choice-field';
import { joinDetails } from '@/ui/join-details';
import { Stack } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ColumnChoices } from './column-choices';
import { PersonRow } from './person-row';
import { ReadingNotice } from './reading-notice';
import type { Import } from './use-import';

export const FRAME = { back: '/people', width: 'narrow' } as const;

const isUnproved = ({ match }: ListRow): boolean => match?.kind === 'unproved';

export function Preview({ list, state }: { list: ImportedList; state: Import }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [choice, setChoice] = useState<UnprovedChoice>('leaveOut');
  const [unticked, setUnticked] = useState<number[]>([]);

  const faulty = list.rows.filter(({ problem }) => problem);
  const unproved = list.rows.filter(isUnproved);
  const fresh = list.rows.filter(({ problem, match }) => !problem && !match);
  const known = list.rows.filter((person) => person.match && !isUnproved(person));
  const excepted = unproved.map(({ row }) => row).filter((row) => unticked.includes(row));
  const ticked = choice === 'leaveOut' ? 0 : unproved.length - excepted.length;
  const newCount = fresh.length + (choice === 'listApart' ? ticked : 0);
  const knownCount = known.length + (choice === 'samePerson' ? ticked : 0);
  const leftOutCount = list.rows.length - newCount - knownCount;

  function controlOf(person: ListRow): ReactNode {
    if (choice === 'leaveOut' || !isUnproved(person)) return null;
    const { row, name } = person;
    const checked = !unticked.includes(row);
    const next = checked ? [...unticked, row] : unticked.filter((each) => each !== row);
    return <SelectionBox name={name} checked={checked} onPress={() => setUnticked(next)} />;
  }

  return (
    <ListScreen
      {...FRAME}
      title={t('imports.title')}
      listHeader={
        <Stack gap="lg">
          <ReadingNotice {...state} />
          <ColumnChoices
            columns={list.columns}
            onChange={(uses) =>
              state.source && state.read({ ...state.source, columns: uses.join() })
            }
          />
          <Section
            title={t('imports.rows', { count: list.rows.length })}
            action={{ label: t('imports.another'), disabled: state.busy, onPress: state.startOver }}
          >
            {unproved.length > 0 && (
              <ChoiceInput
                label={t('imports.unproved', { count: unproved.length })}
                hint={t(`imports.choiceHints.${choice}`)}
                options={unprovedChoices.map((value) => ({
                  value,
                  label: t(`imports.choices.${value}`),
                }))}
                value={choice}
                onChange={setChoice}
              />
            )}
            {faulty.length > 0 && (
              <Text variant="detail">{t('imports.problems', { count: faulty.length })}</Text>
            )}
          </Section>
        </Stack>
      }
      items={[...faulty, ...unproved, ...fresh, ...known]}
      keyOf={({ row }) => String(row)}
      renderItem={(person) => <PersonRow person={person} control={controlOf(person)} />}
      footer={
        <Stack gap="sm">
          <Text variant="detail" align="center">
            {joinDetails(
              t('imports.counts.new', { count: newCount }),
              knownCount > 0 && t('imports.counts.known', { count: knownCount }),
              leftOutCount > 0 && t('imports.counts.leftOut', { count: leftOutCount }),
            )}
          </Text>
          <Button
            label={newCount > 0 ? t('imports.run', { count: newCount }) : t('imports.continue')}
            busy={state.busy}
            disabled={!isOnline || newCount + knownCount === 0}
            onPress={() =>
              state.confirm({ unproved: choice, exceptRows: excepted.join() || undefined })
            }
          />
        </Stack>
      }
    />
  );
}
