import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { colors } from './theme';
import { useTheme } from './theme-provider';

/** The platform's switch as a picture of the state; the row around it takes the press. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const { primaryEdge } = useTheme();
  return (
    <Switch
      value={on}
      trackColor={{ true: primaryEdge, false: colors.inputBorder }}
      thumbColor={colors.page}
    />
  );
}
