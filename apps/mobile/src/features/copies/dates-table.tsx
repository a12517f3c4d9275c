import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Formats } from '@/platform/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import type { DateChange } from './date-changes';

/** A longer table waits to be asked for, so that choosing a date stays quick. */
const FIRST_ROWS = 60;

interface Props {
  changes: DateChange[];
  format: Formats;
}

/** The old and the new dates, side by side. */
export function DatesTable({ changes, format }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? changes : changes.slice(0, FIRST_ROWS);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {(['what', 'before', 'after'] as const).map((column) => (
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
            <View style={styles.cell}>
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="detail">{t(`copies.events.${event}`)}</Text>
            </View>
            <View style={styles.cell}>
              <Text variant="subtitle">{format.date(before)}</Text>
              <Text variant="detail">{format.time(before)}</Text>
            </View>
            <View style={styles.cell}>
              <Text variant="strong">{format.date(after)}</Text>
              <Text variant="detail">{format.time(after)}</Text>
            </View>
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
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1 },
});
