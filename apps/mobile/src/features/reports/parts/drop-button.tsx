import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  /** What is being chosen, for screen readers. */
  label: string;
  value: string;
  icon?: IconName;
  /** Shows the icon alone, where room is short. */
  iconOnly?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows a choice on one line, and opens its picker. */
export function DropButton({ label, value, icon, iconOnly, onPress, style }: Props): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} />}
      {!iconOnly && (
        <>
          <Text variant="strong" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
          <Icon name="chevron-down" size={14} tone="muted" />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.tap,
    minWidth: sizes.tap,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
