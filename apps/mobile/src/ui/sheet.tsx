import type { ReactNode } from 'react';

import { OverlayOutlet } from './overlay-provider';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

type Props = SheetFrameProps & { visible?: boolean };

/**
 * A bottom sheet on phones and a centred dialog on a wide window. Its children exist only while
 * it is visible. To open one sheet over another, render it among the first one's children.
 */
export function Sheet({ visible = true, ...frame }: Props): ReactNode {
  return visible ? <SheetFrame {...frame} overlays={<OverlayOutlet />} /> : null;
}
