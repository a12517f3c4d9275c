import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Formats } from '@/platform/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import type { DateChange } from './date-changes';

/** A longer table waits to be asked for, so that choosing a date stays quick. */
const FIRST_ROWS = 60;

interface Props {
  changes: DateChange[];
  format: Formats;
}

/** The old and the new dates, side by side. On a phone, what they belong to stands above them. */
export function DatesTable({ changes, format }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? changes : changes.slice(0, FIRST_ROWS);
  const columns = isWide ? (['what', 'before', 'after'] as const) : (['before', 'after'] as const);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {columns.map((column) => (
          <Text key={column} variant="label" style={styles.cell}>
            {t(`copies.${column}`)}
          </Text>
        ))}
      </View>
      <View role="list">
        {shown.map(({ key, title, event, before, after }) => (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={t('copies.change', {
              title,
              event: t(`copies.events.${event}`),
              before: format.dateTime(before),
              after: format.dateTime(after),
            })}
            style={[styles.row, styles.ruled]}
          >
            <Text variant="strong" style={isWide ? styles.cell : styles.line}>
              {title}
              {event !== 'starts' && (
                <Text variant="detail">{` · ${t(`copies.events.${event}`)}`}</Text>
              )}
            </Text>
            <Text variant="subtitle" style={styles.cell}>
              {format.dateTime(before)}
            </Text>
            <Text variant="subtitle" tone="default" style={styles.cell}>
              {format.dateTime(after)}
            </Text>
          </View>
        ))}
      </View>
      {shown.length < changes.length && (
        <Button
          variant="link"
          label={t('copies.showAll', { count: changes.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1 },
  line: { width: '100%' },
});
