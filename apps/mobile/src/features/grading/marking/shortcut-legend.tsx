import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { shownMark, type Line } from './marks';

export function useShowsKeys(): boolean {
  return useIsWide() && Platform.OS === 'web';
}

export function KeyCap({ name }: { name: string }): ReactNode {
  return (
    <Text variant="detail" tone="default" align="center" style={styles.key}>
      {name}
    </Text>
  );
}

interface Props {
  /** The answer that the keys act on. */
  line: Line | undefined;
  saveLabel: string;
  canSkip: boolean;
}

export function ShortcutLegend({ line, saveLabel, canSkip }: Props): ReactNode {
  const { t } = useTranslation();
  if (!useShowsKeys()) return null;
  const usesRubric = line && Array.isArray(shownMark(line));
  const keys = {
    ...(usesRubric && { '1–9': t('grading.keys.level') }),
    ...(line && !usesRubric && { P: t('grading.keys.points') }),
    ...(line && {
      F: t('grading.keys.feedback'),
      [t('grading.keys.escape')]: t('grading.keys.leave'),
    }),
    S: saveLabel,
    R: t('grading.marking.return'),
    ...(canSkip && { N: t('grading.marking.skip') }),
  };

  return (
    <Inline wrap style={styles.legend}>
      {Object.entries(keys).map(([name, meaning]) => (
        <Inline key={name} gap="xs">
          <KeyCap name={name} />
          <Text variant="detail">{meaning}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.lg, rowGap: space.sm },
  key: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: space.xs,
    backgroundColor: colors.card,
  },
});
