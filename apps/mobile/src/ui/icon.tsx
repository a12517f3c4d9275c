// The package's index would ship every icon font, and its Ionicons the names of 1,300 icons.
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import glyphs from './icon-glyphs.json';
import { useInk, type Ink } from './text';

/** For another icon, copy its line from the package's `glyphmaps/Ionicons.json` to ours. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(
  glyphs,
  'ionicons',
  require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
);

export function loadIconFont(): Promise<void> {
  return Ionicons.loadFont();
}

type Props = { name: IconName; size?: number; tone?: Ink; color?: string };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'default', color }: Props): ReactNode {
  const ink = useInk(tone);
  return <Ionicons name={name} size={size} color={color ?? ink} aria-hidden />;
}
