import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, sizes, space, tones, type Tone } from './theme';
import { Touchable } from './touchable';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  bad: 'alert-circle-outline',
  note: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

type Props = {
  message: string;
  detail?: string;
  /** A bad notice is announced as soon as it shows. */
  tone?: Tone;
  icon?: IconName;
  /** Makes it a to-do card that leads to the fix. */
  onPress?: () => void;
  /** Buttons under the words, for a notice that is not itself pressed. */
  children?: ReactNode;
};

export function Notice({
  message,
  detail,
  onPress,
  tone = onPress ? 'warning' : 'note',
  icon = ICONS[tone],
  children,
}: Props): ReactNode {
  const { ground, border } = tones[tone];
  const look = [styles.notice, { backgroundColor: ground, borderColor: border }];
  const line = (
    <View style={styles.line}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="detail" tone={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
    </View>
  );
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={look}>
        {line}
      </Touchable>
    );
  }
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} aria-live="polite" style={look}>
      {line}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 2 },
});
