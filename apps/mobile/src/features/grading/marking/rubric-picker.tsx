import type { Rubric } from '@lectern/core/contract/questions';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { levelLabel } from '@/features/submissions/labels';
import { useFormat } from '@/platform/format';
import { Field } from '@/ui/field';
import { Inline, Stack } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { KeyCap, useShowsKeys } from './shortcut-legend';

interface Props {
  rubric: Rubric;
  picks: number[];
  /** The criterion that the number keys pick a level for. */
  keyedCriterion: number | undefined;
  error: string | undefined;
  disabled: boolean;
  onChange: (picks: number[]) => void;
}

export function RubricPicker({
  rubric,
  picks,
  keyedCriterion,
  error,
  disabled,
  onChange,
}: Props): ReactNode {
  const format = useFormat();
  const showsKeys = useShowsKeys();

  function pick(criterion: number, level: number): void {
    void selectionAsync();
    onChange(picks.map((earlier, index) => (index === criterion ? level : earlier)));
  }

  return (
    <Field error={error}>
      <Stack>
        {rubric.map(({ title, levels }, criterion) => {
          const options = levels.map((level, value) => ({
            value,
            label: format.points(level.points),
            accessibilityLabel: levelLabel(level, format),
          }));
          const picked = picks[criterion];
          return (
            <Stack key={criterion} gap="xs">
              <Inline wrap gap="sm">
                <Text variant="cardTitle" style={styles.title}>
                  {title}
                </Text>
                {showsKeys && criterion === keyedCriterion && (
                  <KeyCap name={`1–${Math.min(9, levels.length)}`} />
                )}
              </Inline>
              <Segmented
                label={title}
                options={options}
                value={picked}
                disabled={disabled}
                onChange={(level) => pick(criterion, level)}
              />
              {levels.some(({ label }) => label) && (
                <Text variant="detail">
                  {options
                    .filter((_, index) => levels[index]?.label)
                    .map((option) => option.accessibilityLabel)
                    .join(' · ')}
                </Text>
              )}
            </Stack>
          );
        })}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });
