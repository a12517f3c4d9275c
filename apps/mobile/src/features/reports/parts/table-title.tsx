import type { ReactNode } from 'react';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

interface Props {
  title: string;
  detail?: string;
  /** At the end of the line, such as an `ExportButton`. */
  children?: ReactNode;
}

/** The heading over a table. */
export function TableTitle({ title, detail, children }: Props): ReactNode {
  return (
    <Inline>
      <Stack grow gap="xs">
        <Text variant="section" level={2}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Stack>
      {children}
    </Inline>
  );
}
