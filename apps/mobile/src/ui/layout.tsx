import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type Space } from './theme';
import { useIsWide } from './use-is-wide';

type StackProps = ViewProps & {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the free width of an `Inline`. */
  grow?: boolean;
};

/** Children one above the other. */
export function Stack({ gap = 'md', align, grow, style, ...rest }: StackProps): ReactNode {
  return (
    <View {...rest} style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} />
  );
}

type InlineProps = StackProps & { justify?: ViewStyle['justifyContent']; wrap?: boolean };

/** Children side by side. */
export function Inline({
  align = 'center',
  justify,
  wrap,
  style,
  ...rest
}: InlineProps): ReactNode {
  return (
    <Stack
      {...rest}
      align={align}
      style={[styles.row, { justifyContent: justify }, wrap && styles.wrap, style]}
    />
  );
}

type ColumnsProps = {
  children: ReactNode;
  gap?: Space;
  /** Each column's share of the width, such as `[3, 2]`. Equal by default. */
  weights?: readonly number[];
};

/** A column for each child on a wide window, stacked on a phone. */
export function Columns({ children, gap = 'xl', weights }: ColumnsProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack gap={gap} style={isWide && styles.row}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={isWide && { flex: weights?.[index] ?? 1 }}>{child}</View>,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
