import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import type { Column, Lead } from './columns';

interface Props<Row> {
  row: Row;
  lead: Lead<Row>;
  columns: Column<Row>[];
  isLast: boolean;
  /** Stands before the name on a phone's card. */
  leading?: ReactNode;
  onPress?: () => void;
}

/** A line of a table on a wide window, and a card of facts on a phone. */
export function TableRow<Row>(props: Props<Row>): ReactNode {
  const { row, lead, columns, isLast, leading, onPress } = props;
  const isWide = useIsWide();
  const detail = lead.detail?.(row);
  const facts = columns.map(({ title, text }) => `${title} ${text(row)}`);
  const spoken = [lead.text(row), detail, ...facts].filter(Boolean).join(', ');
  const card = { accessible: true, 'aria-label': onPress && spoken, onPress };
  const name = (
    <View style={{ flex: lead.weight }}>
      <Text variant="cardTitle">{lead.text(row)}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </View>
  );

  if (isWide) {
    return (
      <Card {...card} style={[styles.line, isLast && styles.lastLine]}>
        {name}
        {columns.map(({ title, text, badge, weight = 1 }) => (
          <View key={title} style={[styles.cell, { flex: weight }]}>
            {badge ? badge(row) : <Text align="right">{text(row)}</Text>}
          </View>
        ))}
      </Card>
    );
  }

  const badge = columns.find((column) => column.badge)?.badge;
  const shown = columns.filter((column) => !column.badge && !column.wideOnly);
  return (
    <Card {...card} style={!isLast && styles.card}>
      <Inline>
        {leading}
        {name}
        {badge ? badge(row) : onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Inline>
      {shown.length > 0 && (
        <View style={styles.facts}>
          {shown.map(({ title, text }) => (
            <View key={title} style={styles.fact}>
              <Text variant="detail">{title}</Text>
              <Text variant="strong">{text(row)}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.tap + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopWidth: 0,
    borderRadius: 0,
    borderBottomColor: colors.track,
  },
  lastLine: {
    borderBottomColor: colors.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  cell: { alignItems: 'flex-end' },
  card: { marginBottom: space.md },
  fact: { flexGrow: 1, minWidth: '21%' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xs,
    columnGap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.inner,
    backgroundColor: colors.page,
  },
});
