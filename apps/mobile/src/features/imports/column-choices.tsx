import { columnUses, type ColumnUse, type ImportedList } from '@lectern/core/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/ui/layout';
import { Section } from '@/ui/section';
import { SelectInput } from '@/ui/select-field';

const EXAMPLE_LENGTH = 20;

interface Props {
  columns: ImportedList['columns'];
  onChange: (uses: ColumnUse[]) => void;
}

export function ColumnChoices({ columns, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = columnUses.map((value) => ({ value, label: t(`imports.uses.${value}`) }));

  function remap(changed: number, chosen: ColumnUse): void {
    const uses = columns.map(({ use }, index) => {
      if (index === changed) return chosen;
      return use === chosen ? 'skip' : use;
    });
    onChange(uses);
  }

  return (
    <Section title={t('imports.columns')}>
      <Inline wrap align="flex-start">
        {columns.map(({ header, example, use }, index) => (
          <View key={index} style={styles.column}>
            <SelectInput
              label={header || t('imports.column', { number: index + 1 })}
              hint={
                example.length > EXAMPLE_LENGTH ? `${example.slice(0, EXAMPLE_LENGTH)}…` : example
              }
              options={options}
              value={use}
              onChange={(chosen) => remap(index, chosen)}
            />
          </View>
        ))}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { flexBasis: 150, flexGrow: 1 },
});
