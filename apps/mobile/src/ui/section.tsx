import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './action';
import { Button } from './button';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { space, type Space } from './theme';

type Props = {
  title: string;
  detail?: string;
  action?: Action;
  /** Between the children: `lg` suits form fields. */
  gap?: Space;
  children?: ReactNode;
};

export function Section({ title, detail, action, gap, children }: Props): ReactNode {
  return (
    <Stack gap={gap}>
      <Inline wrap>
        <View style={styles.words}>
          <Text variant="section" level={2}>
            {title}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A link that would squeeze the words goes under them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  // The link keeps its full tap height without making the heading taller.
  action: { marginVertical: -space.md },
});
