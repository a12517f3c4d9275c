import { useState, type FocusEvent, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { colors } from './theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** What every control is pressed through: a button by default, with press and hover feedback. */
export function Touchable({ role = 'button', onPress, style, ...rest }: Props): ReactNode {
  const [hovered, setHovered] = useState(false);
  const [keyboardFocus, setKeyboardFocus] = useState(false);

  // react-native-web gives the space bar to buttons only, not to radios, checkboxes or switches.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  }
  const webKeyboard = {
    onKeyDown: role === 'button' ? undefined : pressOnSpace,
    onFocus: (event: FocusEvent) => setKeyboardFocus(event.target.matches(':focus-visible')),
    onBlur: () => setKeyboardFocus(false),
  };
  // React Native's types do not describe the browser's events.
  const keyboard: object = Platform.OS === 'web' ? webKeyboard : {};

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...keyboard}
      {...rest}
      style={({ pressed }) => [
        keyboardFocus && !rest.disabled && styles.focusRing,
        hovered && !rest.disabled && styles.hovered,
        pressed && styles.pressed,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The browser's own ring hugs the edge, and is lost against a dark fill.
  focusRing: {
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 2,
  },
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.6 },
});
