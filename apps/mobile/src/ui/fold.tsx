import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { radius, sizes, space } from './theme';
import { Touchable } from './touchable';

type Props = {
  title: string;
  /** What is inside, so that it need not be opened to be checked. */
  summary?: string;
  /** A `section` holds white rows, and has its summary above a larger title. */
  variant?: 'fields' | 'section';
  leading?: ReactNode;
  /** A `Badge` or a figure. It is part of the heading's button. */
  badge?: ReactNode;
  /** Controls of their own, beside the heading's button. */
  trailing?: ReactNode;
  isOpen: boolean;
  onToggle: () => void;
  children?: ReactNode;
};

/** A card whose children exist only while it is open. */
export function Fold(props: Props): ReactNode {
  const { title, summary, variant, leading, badge, trailing, isOpen, onToggle, children } = props;
  const isSection = variant === 'section';
  const detail = summary ? <Text variant="detail">{summary}</Text> : null;
  // A phone has no room for both around a title.
  const hasChevron = !(leading && trailing);
  return (
    <View role="group" aria-label={title} style={cardSurface()}>
      <View style={styles.head}>
        <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.toggle}>
          {leading}
          <View style={styles.words}>
            {isSection && detail}
            <Text
              variant={isSection ? 'section' : 'cardTitle'}
              numberOfLines={isSection ? undefined : 2}
            >
              {title}
            </Text>
            {!isSection && detail}
          </View>
          {badge}
          {hasChevron && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        </Touchable>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {isOpen && <View style={[styles.body, isSection && styles.rows]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 12,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  trailing: { flexDirection: 'row', marginLeft: -space.sm, paddingRight: space.xs },
  body: { gap: space.lg, padding: space.lg, paddingTop: 0 },
  rows: { gap: space.sm },
});
