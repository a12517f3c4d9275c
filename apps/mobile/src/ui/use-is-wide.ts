import { useWindowDimensions } from 'react-native';

import { sizes } from './theme';

/** Whether the window has room for an open drawer and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
