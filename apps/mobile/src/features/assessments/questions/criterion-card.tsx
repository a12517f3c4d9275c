import { MAX_LEVELS, type Rubric } from '@lectern/core/contract/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { NumberInput } from '@/ui/number-field';
import { TextInput } from '@/ui/text-field';

export type Criterion = Rubric[number];
type Level = Criterion['levels'][number];

interface Props {
  criterion: Criterion;
  /** From 1. */
  number: number;
  errorAt: (path: string) => string | undefined;
  onChange: (criterion: Criterion) => void;
  /** Absent for the only one. */
  onRemove?: () => void;
}

export function CriterionCard({
  criterion,
  number,
  errorAt,
  onChange,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { title, levels } = criterion;
  const setLevels = (next: Level[]): void => onChange({ title, levels: next });

  function editLevel(index: number, change: Partial<Level>): void {
    setLevels(levels.map((level, other) => (other === index ? { ...level, ...change } : level)));
  }

  function addLevel(): void {
    const highest = Math.max(...levels.map(({ points }) => points || 0));
    setLevels([...levels, { points: highest + 1, label: '' }]);
  }

  const pointsError = levels
    .map((_level, index) => errorAt(`levels.${index}.points`))
    .find(Boolean);

  return (
    <Card inner>
      <Stack gap="sm">
        <TextInput
          label={t('assessments.rubric.criterion', { number })}
          value={title}
          error={errorAt('title')}
          onChange={(text) => onChange({ title: text, levels })}
        />
        <Field label={t('assessments.rubric.levels')} error={errorAt('levels') ?? pointsError}>
          {levels.map(({ points, label }, index) => {
            const place = { number, level: index + 1 };
            return (
              <Inline key={index} gap="xs">
                <TextInput
                  grow
                  label=""
                  aria-label={t('assessments.rubric.levelLabel', place)}
                  value={label}
                  error={errorAt(`levels.${index}.label`)}
                  onChange={(text) => editLevel(index, { label: text })}
                />
                <View style={styles.points}>
                  <NumberInput
                    label=""
                    aria-label={t('assessments.rubric.levelPoints', place)}
                    placeholder="0"
                    value={points === 0 ? null : points}
                    onChange={(typed) => editLevel(index, { points: typed ?? 0 })}
                  />
                </View>
                {levels.length > 2 && (
                  <IconButton
                    plain
                    icon="close"
                    tone="muted"
                    label={t('assessments.rubric.removeLevel', place)}
                    onPress={() => setLevels(levels.filter((_level, other) => other !== index))}
                  />
                )}
              </Inline>
            );
          })}
        </Field>
        <Inline justify="space-between">
          <Button
            variant="link"
            icon="add"
            label={t('assessments.rubric.addLevel')}
            disabled={levels.length >= MAX_LEVELS}
            onPress={addLevel}
          />
          {onRemove && (
            <IconButton
              plain
              icon="trash-outline"
              label={t('assessments.rubric.removeCriterion', { number })}
              onPress={onRemove}
            />
          )}
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ points: { width: 62 } });
