import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Sorting } from '../../parts/columns';
import type { Mark } from './columns';
import { MarkView } from './mark-view';
import { COLUMN_WIDTH } from './metrics';

type CellProps = {
  mark: Mark;
  /** Whose it is and in which column, for a screen reader. */
  about: string;
  fills?: boolean;
  bold?: boolean;
  chevron?: boolean;
};

export function Cell({ mark, about, ...look }: CellProps): ReactNode {
  const spoken = { 'aria-label': `${about}: ${mark.spoken}`, tabIndex: -1 } as const;
  const view = <MarkView mark={mark} {...look} />;
  if (!mark.onPress) {
    return (
      <View {...spoken} accessible role="cell" style={[cellStyles.column, styles.centred]}>
        {view}
      </View>
    );
  }
  return (
    <View role="cell" style={cellStyles.column}>
      <Touchable {...spoken} onPress={mark.onPress} style={[cellStyles.control, styles.centred]}>
        {view}
      </Touchable>
    </View>
  );
}

type HeadingProps = {
  column: { name: string; title: string; detail?: string };
  sorting: Sorting;
  atStart?: boolean;
};

export function Heading({ column, sorting: { order, toggle }, atStart }: HeadingProps): ReactNode {
  const { t } = useTranslation();
  const isSorted = order?.by === column.name;
  const direction = order?.descending ? 'descending' : 'ascending';
  const align = atStart ? undefined : 'center';
  return (
    <Touchable
      aria-label={t(`reports.table.${isSorted ? direction : 'sortBy'}`, {
        title: column.name,
      })}
      onPress={() => toggle(column.name)}
      style={[cellStyles.control, styles.heading, atStart && styles.atStart]}
    >
      <View style={styles.words}>
        <Text align={align} numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.title}>
          {column.title}
        </Text>
        {column.detail ? (
          <Text
            variant="detail"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.detail}
          >
            {column.detail}
          </Text>
        ) : null}
      </View>
      {isSorted && <Icon name={order.descending ? 'arrow-down' : 'arrow-up'} size={14} />}
    </Touchable>
  );
}

export const cellStyles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 0, flexBasis: COLUMN_WIDTH, minWidth: 0 },
  // A ring outside the control would be cut off by its neighbours.
  control: { flex: 1, outlineOffset: -2 },
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', outlineOffset: -2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
  },
  atStart: { justifyContent: 'flex-start', gap: space.xs, paddingHorizontal: space.lg },
  words: { flexShrink: 1 },
  title: { fontSize: 13, lineHeight: 16, fontWeight: '700' },
  detail: { fontSize: 12 },
});
