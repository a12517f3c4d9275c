import {
  columnUses,
  type ColumnUse,
  type ImportedList,
  type ListRow as Row,
} from '@lectern/core/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { SelectInput } from '@/ui/select-field';
import { Text } from '@/ui/text';
import { ReadingNotice } from './reading-notice';
import type { Import } from './use-import';

export const FRAME = { back: '/people', width: 'narrow' } as const;

export function Preview({ list, state }: { list: ImportedList; state: Import }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const faulty = list.rows.filter(({ problem }) => problem);
  const ready = list.rows.filter(({ problem }) => !problem);
  const options = columnUses.map((value) => ({ value, label: t(`imports.uses.${value}`) }));

  function remap(changed: number, chosen: ColumnUse): void {
    const uses = list.columns.map(({ use }, index) => {
      if (index === changed) return chosen;
      return use === chosen ? 'skip' : use;
    });
    if (state.source) state.read({ ...state.source, columns: uses.join() });
  }

  return (
    <ListScreen
      {...FRAME}
      title={t('imports.title')}
      subtitle={t('imports.ready', { count: ready.length })}
      actions={
        <Button
          compact
          variant="secondary"
          label={t('imports.another')}
          disabled={state.busy}
          onPress={state.startOver}
        />
      }
      listHeader={
        <Stack gap="lg">
          <ReadingNotice {...state} />
          <Section title={t('imports.columns')}>
            <Inline wrap style={styles.columns}>
              {list.columns.map(({ header, example, use }, index) => (
                <View key={index} style={styles.column}>
                  <SelectInput
                    label={header || t('imports.column', { number: index + 1 })}
                    hint={example}
                    options={options}
                    value={use}
                    onChange={(chosen) => remap(index, chosen)}
                  />
                </View>
              ))}
            </Inline>
          </Section>
          {faulty.length > 0 && (
            <Text variant="detail">{t('imports.problems', { count: faulty.length })}</Text>
          )}
        </Stack>
      }
      items={[...faulty, ...ready]}
      keyOf={({ row }) => String(row)}
      renderItem={(person) => <PersonRow person={person} />}
      footer={
        <Button
          label={t('imports.run', { count: ready.length })}
          busy={state.busy}
          disabled={!isOnline || ready.length === 0}
          onPress={state.confirm}
        />
      }
    />
  );
}

function PersonRow({ person }: { person: Row }): ReactNode {
  const { t } = useTranslation();
  const { name, email, phone, group, problem } = person;
  const row = t('imports.row', { row: person.row });
  if (problem) {
    return (
      <Notice tone="warning" message={[row, name].filter(Boolean).join(' · ')} detail={problem} />
    );
  }
  return (
    <ListRow
      title={name}
      detail={[email, phone, group].filter(Boolean).join(' · ')}
      badge={<Text variant="detail">{row}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flexBasis: 150, flexGrow: 1 },
});
