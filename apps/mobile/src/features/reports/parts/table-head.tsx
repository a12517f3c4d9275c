import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/ui/card';
import { Icon, type IconName } from '@/ui/icon';
import { PickerSheet } from '@/ui/picker-sheet';
import { Text } from '@/ui/text';
import { sizes, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Column, Order, Sorting } from './columns';
import { DropButton } from './drop-button';

interface Props<Row> {
  /** The lead comes first. */
  columns: Column<Row>[];
  sorting: Sorting;
}

const arrowOf = ({ descending }: Order): IconName => (descending ? 'arrow-down' : 'arrow-up');

/** The titles of a wide table, each of which sorts by its column. */
export function TableHead<Row>({ columns, sorting: { order, toggle } }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[cardSurface(), styles.head]}>
      {columns.map(({ title, weight = 1 }, index) => {
        const isSorted = order?.by === title;
        const direction = order?.descending ? 'descending' : 'ascending';
        return (
          <Touchable
            key={title}
            aria-label={t(`reports.table.${isSorted ? direction : 'sortBy'}`, { title })}
            onPress={() => toggle(title)}
            style={[styles.title, { flex: weight }, index > 0 && styles.atEnd]}
          >
            <Text
              variant="label"
              tone={isSorted ? 'default' : 'muted'}
              align={index > 0 ? 'right' : undefined}
            >
              {title}
            </Text>
            {isSorted && <Icon name={arrowOf(order)} size={12} />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** What sorts a phone's cards. */
export function SortButton<Row>({ columns, sorting: { order, toggle } }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <DropButton
        iconOnly
        icon="swap-vertical"
        label={t('reports.table.sort')}
        value={order?.by ?? t('reports.table.unsorted')}
        onPress={() => setOpen(true)}
        style={styles.sort}
      />
      {open && (
        <PickerSheet
          title={t('reports.table.sort')}
          options={columns.map(({ title }) => ({
            value: title,
            label: title,
            ...(order?.by === title && {
              icon: arrowOf(order),
              detail: t('reports.table.reverse'),
            }),
          }))}
          value={order?.by}
          onChange={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  title: { minHeight: sizes.tap, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  atEnd: { flexDirection: 'row-reverse' },
  sort: { width: sizes.control, height: sizes.control, justifyContent: 'center' },
});
