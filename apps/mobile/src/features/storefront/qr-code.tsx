import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '@/ui/theme';

const SIDE = 216;
/** Scanners need this many blank modules around the code. */
const QUIET_ZONE = 4;

interface Props {
  text: string;
  label: string;
  side?: number;
}

/** Black on white whatever the brand is, since a pale code does not scan. */
export function QrCode({ text, label, side = SIDE }: Props): ReactNode {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1.5} fill={colors.page} />
        <Path d={squares.join('')} fill={colors.text} />
      </Svg>
    </View>
  );
}
