// The package's index would ship every icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { useInk, type Ink } from './text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; tone?: Ink; color?: string };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'default', color }: Props): ReactNode {
  const ink = useInk(tone);
  return <Ionicons name={name} size={size} color={color ?? ink} aria-hidden />;
}
