import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { tabStopOf, type Option, type OptionValue } from './option';
import { Text } from './text';
import { colors, radius, sizes, space } from './theme';
import { useTheme } from './theme-provider';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  accessibilityLabel?: string;
  disabled?: boolean;
  skipsTab?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  accessibilityLabel,
  disabled,
  skipsTab,
  style,
}: ChipProps): ReactNode {
  const { primary, primaryEdge } = useTheme();
  const tone = selected ? 'onPrimary' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      skipsTab={skipsTab}
      onPress={onPress}
      style={[
        styles.chip,
        selected && { backgroundColor: primary, borderColor: primaryEdge },
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type Single<Value> = {
  multiple?: false;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The chips switch between parts of the screen rather than answer a question. */
  tabs?: boolean;
};

type Multiple<Value> = {
  multiple: true;
  value: readonly Value[];
  onChange: (values: Value[]) => void;
};

export type ChipGroupProps<Value extends OptionValue> = (Single<Value> | Multiple<Value>) & {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  chipStyle?: StyleProp<ViewStyle>;
};

const GROUP_ROLES = { radio: 'radiogroup', checkbox: 'group', tab: 'tablist' } as const;

/** Wrapping chips, of which one is chosen, or any number with `multiple`. */
export function ChipGroup<Value extends OptionValue>(props: ChipGroupProps<Value>): ReactNode {
  const { label, options, disabled, style, chipStyle } = props;
  const singleRole = !props.multiple && props.tabs ? 'tab' : 'radio';
  const role = props.multiple ? 'checkbox' : singleRole;
  const chosen = props.multiple ? props.value : [props.value];
  const tabStop = tabStopOf(options, chosen[0]);

  function choose(value: Value): void {
    if (!props.multiple) props.onChange(value);
    else if (chosen.includes(value)) props.onChange(props.value.filter((each) => each !== value));
    else props.onChange([...props.value, value]);
  }

  return (
    <View role={GROUP_ROLES[role]} aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={role}
          label={option.label}
          icon={option.icon}
          accessibilityLabel={option.accessibilityLabel}
          selected={chosen.includes(option.value)}
          disabled={disabled || option.disabled}
          skipsTab={!props.multiple && option.value !== tabStop}
          onPress={() => choose(option.value)}
          style={chipStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: sizes.tap,
    minWidth: sizes.tap,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1, minWidth: 0 },
  disabled: { opacity: 0.4 },
});
