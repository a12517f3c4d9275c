import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, sizes, space } from './theme';
import { Touchable } from './touchable';

type Props = {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** An `Avatar`, a `TimeBox` or a picture, in place of the icon. */
  leading?: ReactNode;
  /** A `Badge` or a figure. It is part of the row's button. */
  badge?: ReactNode;
  /** Controls of their own, kept beside the row's button rather than inside it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown by default on a pressable row with nothing else at its end. */
  chevron?: boolean;
  /** White and tighter, for a row inside a card. */
  inner?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function ListRow({
  title,
  detail,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  chevron = Boolean(onPress) && !badge && !trailing,
  inner = false,
  disabled = false,
  testID,
}: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={inner ? 20 : 22} />)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant={inner ? 'strong' : 'cardTitle'} align="left">
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" align="left">
              {detail}
            </Text>
          ) : null}
        </View>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  const look = [styles.main, inner && styles.innerMain, trailing ? styles.beforeTrailing : null];
  return (
    <View testID={testID} style={[cardSurface(inner), styles.row, disabled && styles.disabled]}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={look}>
          {content}
        </Touchable>
      ) : (
        <View style={look}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.lg,
    borderRadius: radius.card,
  },
  innerMain: { paddingHorizontal: 12, paddingVertical: space.md, borderRadius: radius.inner },
  beforeTrailing: { paddingRight: space.xs },
  // A badge that would squeeze the words goes under them.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 1 },
  badge: { maxWidth: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  disabled: { opacity: 0.5 },
});
