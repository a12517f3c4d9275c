import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Icon, type IconName } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** The button that opens it. */
  children: ReactNode;
}

/** Stands for content that opens outside the viewer: in the browser, or in another app. */
export function OutsideCard({ icon, title, detail, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Stack align="center">
          <Icon name={icon} size={44} tone="primary" />
        </Stack>
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        <Text selectable variant="detail" align="center" numberOfLines={2}>
          {detail}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.xl },
});
