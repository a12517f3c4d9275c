import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useCodeSharing } from './use-code-sharing';

interface Props {
  label: string;
  code: string;
  detail: string;
}

/** An invite or the join code, large enough to read out, with Copy and Share. */
export function CodeCard({ label, code, detail }: Props): ReactNode {
  const actions = useCodeSharing(code);
  return (
    <Card role="group" aria-label={label}>
      <Stack gap="xs">
        <Text variant="label">{label}</Text>
        <Text selectable variant="title" style={styles.code}>
          {code}
        </Text>
        <Text variant="detail">{detail}</Text>
      </Stack>
      <Inline wrap>
        {actions.map((action) => (
          <Button key={action.label} {...action} compact grow variant="secondary" />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3, fontVariant: ['tabular-nums'] },
});
