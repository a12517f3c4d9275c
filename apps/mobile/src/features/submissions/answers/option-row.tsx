import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';

interface Props {
  label: string;
  isMulti: boolean;
  isPicked: boolean;
  badge?: ReactNode;
}

const MARKS = {
  single: { picked: 'radio-button-on', unpicked: 'radio-button-off' },
  multi: { picked: 'checkbox', unpicked: 'square-outline' },
} as const;

/** How a choice looks, while it is being made and afterwards. */
export function OptionRow({ label, isMulti, isPicked, badge }: Props): ReactNode {
  const { primaryEdge } = useTheme();
  const mark = MARKS[isMulti ? 'multi' : 'single'][isPicked ? 'picked' : 'unpicked'];
  return (
    <View style={[styles.row, isPicked && { borderColor: primaryEdge }]}>
      <View aria-hidden>
        <Icon name={mark} size={22} tone={isPicked ? 'primary' : 'muted'} />
      </View>
      <Inline grow wrap gap="xs">
        <Text style={styles.label}>{label}</Text>
        {badge}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1.5,
    borderColor: colors.page,
    borderRadius: radius.inner,
    backgroundColor: colors.page,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0 },
});
