import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { OverlayProvider } from '../overlay-provider';

/** Renders with the provider that sheets and toasts need, and no server or router. */
export function renderInKit(element: ReactElement) {
  return render(<OverlayProvider>{element}</OverlayProvider>);
}
