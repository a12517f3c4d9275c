import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, sizes, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  title: string;
  /** The small line over the title, such as "From 8 Mar · 4 items". */
  caption?: string;
  /** A `Badge` or a figure. It is part of the heading's button. */
  badge?: ReactNode;
  /** Controls of their own, beside the heading's button. */
  trailing?: ReactNode;
  open: boolean;
  onToggle: () => void;
  /** White rows. They exist only while the card is open. */
  children?: ReactNode;
}

/** One fold of a syllabus's accordion. */
export function SectionCard(props: Props): ReactNode {
  const { title, caption, badge, trailing, open, onToggle, children } = props;
  return (
    <View role="group" aria-label={title} style={cardSurface()}>
      <View style={styles.head}>
        <Touchable aria-expanded={open} onPress={onToggle} style={styles.toggle}>
          <View style={styles.words}>
            {caption ? <Text variant="detail">{caption}</Text> : null}
            <Text variant="section">{title}</Text>
          </View>
          {badge}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {open && <View style={styles.body}>{children}</View>}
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
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
