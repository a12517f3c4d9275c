import { useState, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** What every control is pressed through: a button by default, with press and hover feedback. */
export function Touchable({ role = 'button', onPress, style, ...rest }: Props): ReactNode {
  const [hovered, setHovered] = useState(false);

  // react-native-web gives the space bar to buttons only, not to radios, checkboxes or switches.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  }
  const keyboard = Platform.OS === 'web' && role !== 'button' ? { onKeyDown: pressOnSpace } : {};

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...keyboard}
      {...rest}
      style={({ pressed }) => [
        styles.focusRing,
        hovered && !rest.disabled && styles.hovered,
        pressed && styles.pressed,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The browser draws its own ring on keyboard focus; this keeps it clear of a dark fill.
  focusRing: { outlineOffset: 2 },
  hovered: { opacity: 0.82 },
  pressed: { opacity: 0.6 },
});
