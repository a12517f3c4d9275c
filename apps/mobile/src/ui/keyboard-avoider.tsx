import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

import { useIsTyping } from './use-is-typing';

/**
 * Shrinks to the room above the keyboard: an edge-to-edge Android window is not resized for it.
 * There React Native would also leave a gap, as high as the system's bars, once it has closed.
 */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  const isTyping = useIsTyping();
  const enabled = Platform.OS !== 'android' || isTyping;
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={enabled} />;
}
