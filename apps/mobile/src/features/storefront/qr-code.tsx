import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '@/ui/theme';

const SIDE = 216;
/** Scanners need this many blank modules around the code. */
const QUIET_ZONE = 4;

/** Black on white whatever the brand is, since a pale code does not scan. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1.5} fill={colors.page} />
        <Path d={squares.join('')} fill={colors.text} />
      </Svg>
    </View>
  );
}
