import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { cardSurface } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { openProfile } from '../../parts/open-profile';
import type { GridPerson, Mark, NamedColumn } from './columns';
import { MarkView } from './mark-view';

type Props<Row> = {
  row: Row;
  columns: readonly NamedColumn<Row>[];
  /** The column whose value shows beside the name. */
  lead: NamedColumn<Row> | undefined;
  glance: readonly Mark[];
  isOpen: boolean;
  onToggle: () => void;
};

/** One row of the grid on a phone: a person, who unfolds to their cells. */
export function PersonCard<Row extends GridPerson>({
  row,
  columns,
  lead,
  glance,
  isOpen,
  onToggle,
}: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const leading = lead?.markOf(row);
  const facts = [lead && `${lead.name}: ${leading?.spoken}`, ...glance.map((mark) => mark.spoken)];
  const spoken = [row.name, ...facts].filter(Boolean).join(', ');
  return (
    <View style={cardSurface()}>
      <Touchable aria-label={spoken} aria-expanded={isOpen} onPress={onToggle} style={styles.head}>
        <Inline>
          <Avatar name={row.name} size={36} />
          <View style={styles.words}>
            <Text variant="cardTitle">{row.name}</Text>
            {row.group ? <Text variant="detail">{row.group}</Text> : null}
            {glance.length > 0 && (
              <Inline wrap gap="xs" style={styles.glance}>
                {glance.map((mark) => (
                  <MarkView key={mark.spoken} mark={{ ...mark, text: mark.spoken }} />
                ))}
              </Inline>
            )}
          </View>
          {leading && <MarkView bold mark={leading} />}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Inline>
      </Touchable>
      {isOpen && (
        <Stack gap="sm" style={styles.cells}>
          {columns.map((column) => {
            const mark = column.markOf(row);
            return (
              <ListRow
                inner
                key={column.name}
                title={column.title}
                detail={column.detail}
                badge={<MarkView mark={{ ...mark, text: mark.spoken }} />}
                onPress={mark.onPress}
                chevron={Boolean(mark.onPress)}
              />
            );
          })}
          <Button
            variant="link"
            label={t('reportDetails.grid.profile')}
            onPress={() => openProfile(row)}
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: 12, borderRadius: radius.card },
  words: { flex: 1 },
  glance: { paddingTop: space.xs },
  cells: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
