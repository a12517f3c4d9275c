import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { HowButton, type Explanation } from './how-button';

/** One bar of any chart. Its label and text are also what a screen reader says. */
export interface Bar {
  label: string;
  /** Null where there is nothing to measure. */
  value: number | null;
  /** The value as it is shown. */
  text: string;
  /** The one that matters, drawn in the institution's colour. */
  stressed?: boolean;
  /** Opens the people behind it. */
  onPress?: () => void;
}

export interface BarsProps {
  bars: Bar[];
  /** The value of a full bar, such as 100. By default the largest. */
  max?: number;
}

/** How full a bar is drawn, from 0 to 100. */
export function fillOf({ value }: Bar, { bars, max }: BarsProps): number {
  const full = max ?? Math.max(...bars.map((bar) => bar.value ?? 0));
  return value && full > 0 ? Math.min(100, (Math.max(0, value) / full) * 100) : 0;
}

interface Props {
  title: string;
  detail?: string;
  how?: Explanation[];
  /** Says that there is nothing to draw, in place of the children. */
  isEmpty?: boolean;
  children: ReactNode;
}

/** The card and heading around a chart. */
export function ChartCard({ title, detail, how, isEmpty, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={how && styles.besideHow}>
        <Text variant="cardTitle" level={2}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {isEmpty ? (
        <View style={styles.empty}>
          <Text variant="subtitle">{t('reports.nothingToChart')}</Text>
        </View>
      ) : (
        children
      )}
      {how && <HowButton label={title} how={how} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.hero },
  besideHow: { marginRight: space.xxl },
  empty: { flexGrow: 1, minHeight: 72, alignItems: 'center', justifyContent: 'center' },
});
