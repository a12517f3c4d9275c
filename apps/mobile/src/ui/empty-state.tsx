import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, radius, space } from './theme';

type Props = {
  icon: IconName;
  /** What is missing. */
  title: string;
  message?: string;
  /** What fills it. */
  action?: Action & { busy?: boolean };
};

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.card}>
      <Icon name={icon} size={44} color={colors.inputBorder} />
      <Text variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="subtitle" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.bar,
    backgroundColor: colors.empty,
  },
  message: { maxWidth: 360 },
  action: { marginTop: space.sm },
});
