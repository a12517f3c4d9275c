import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DropZoneProps } from './drop-zone-props';

/** Takes files that are dragged onto it, which happens only on the web. */
export function DropZone({ style, children }: DropZoneProps): ReactNode {
  return <View style={style}>{children}</View>;
}
