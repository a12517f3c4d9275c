import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from './card';
import { SwitchMark } from './switch-mark';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

export type SwitchRowProps = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** White, for a row inside a card. */
  inner?: boolean;
  disabled?: boolean;
};

export function SwitchRow({
  label,
  detail,
  value,
  onChange,
  inner,
  disabled,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[cardSurface(inner), styles.row, disabled && styles.disabled]}
    >
      <View style={styles.words}>
        <Text variant="cardTitle">{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      <View aria-hidden style={styles.mark}>
        <SwitchMark on={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  words: { flex: 1, gap: 2 },
  mark: { pointerEvents: 'none' },
  disabled: { opacity: 0.5 },
});
