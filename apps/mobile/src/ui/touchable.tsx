import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { controlKeys, type KeyedControl } from './control-keys';

type Props = Omit<PressableProps, 'style' | 'onPress'> &
  Pick<KeyedControl, 'waitsForPress' | 'skipsTab'> & {
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
  };

/** What every control is pressed through: a button by default, with press and hover feedback. */
export function Touchable({
  role = 'button',
  onPress,
  waitsForPress,
  skipsTab,
  style,
  ...rest
}: Props): ReactNode {
  const [hovered, setHovered] = useState(false);
  const press = (): void => onPress?.();

  return (
    <Pressable
      role={role}
      onPress={press}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...(!rest.disabled && controlKeys({ role, press, waitsForPress, skipsTab }))}
      {...rest}
      style={({ pressed }) => [
        hovered && !rest.disabled && styles.hovered,
        pressed && styles.pressed,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Fading it would take muted text below a contrast of 4.5.
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.6 },
});
