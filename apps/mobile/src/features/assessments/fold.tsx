import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, sizes, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  title: string;
  /** What is inside, so that it need not be opened to be checked. */
  summary: string;
  leading: ReactNode;
  badge?: ReactNode;
  /** A control of its own, in place of the chevron. */
  trailing?: ReactNode;
  isOpen: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A card whose fields exist only while it is open. */
export function Fold(props: Props): ReactNode {
  const { title, summary, leading, badge, trailing, isOpen, onToggle, children } = props;
  return (
    <View style={cardSurface()}>
      <View style={styles.head}>
        <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.toggle}>
          {leading}
          <View style={styles.words}>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="detail">{summary}</Text>
          </View>
          {badge}
          {!trailing && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        </Touchable>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {isOpen && <View style={styles.body}>{children}</View>}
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
    gap: 12,
    padding: space.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 1 },
  trailing: { marginLeft: -space.lg, paddingRight: space.xs },
  body: { gap: space.lg, padding: space.lg, paddingTop: 0 },
});
