import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';

/** One line of a card of facts. Without text it draws nothing. */
export function Fact({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Inline>
      <Icon name={icon} tone="primary" />
      <Text style={styles.text}>{text}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
