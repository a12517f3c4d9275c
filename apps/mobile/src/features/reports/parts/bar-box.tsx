import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/ui/touchable';
import type { Bar } from './chart-card';

interface Props {
  bar: Bar;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a bar one button, or one picture, that is read as "70–79: 9". */
export function BarBox({ bar, ...box }: Props): ReactNode {
  const label = `${bar.label}: ${bar.text}`;
  if (bar.onPress) return <Touchable {...box} aria-label={label} onPress={bar.onPress} />;
  return <View {...box} accessible role="img" aria-label={label} />;
}
