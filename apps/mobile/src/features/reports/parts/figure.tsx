import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import { Card } from '@/ui/card';
import { HeroCard } from '@/ui/hero-card';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { HowButton, type Explanation } from './how-button';

/** "4.3", rounded as the CSV rounds it. Nothing to measure reads "–". */
export function formatDecimal(value: number | null, digits = 1): string {
  if (value === null) return formatPercent(null);
  return Number(value.toFixed(digits)).toLocaleString(i18n.language);
}

/** Give `percent` (0 to 100) or a ready `value`. Null reads "–", never 0%. */
type Amount = { percent: number | null; value?: never } | { value: string | null; percent?: never };

type Props = Amount & {
  label: string;
  detail?: string;
  /** Opens the people behind it. */
  onPress?: () => void;
  /** Adds the ⓘ. Three tiles in a phone's row have no room for it: explain them on the hero. */
  how?: Explanation[];
};

function amountText({ percent = null, value }: Props): string {
  return value ?? formatPercent(percent);
}

function spokenText(props: Props): string {
  return [`${props.label}: ${amountText(props)}`, props.detail].filter(Boolean).join(', ');
}

/** One figure on a tile. Set two or three in a `FigureRow`. */
export function Figure(props: Props): ReactNode {
  const { label, detail, onPress, how } = props;
  return (
    <View style={styles.slot}>
      <Card
        accessible
        aria-label={onPress && spokenText(props)}
        onPress={onPress}
        style={styles.tile}
      >
        <Text variant="label" style={how && styles.besideHow}>
          {label}
        </Text>
        <Text variant="heading">{amountText(props)}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Card>
      {how && <HowButton label={label} how={how} />}
    </View>
  );
}

/** The headline figure, on the institution's colour. A percentage gets a bar. */
export function HeroFigure(props: Props): ReactNode {
  const { label, percent, detail, onPress, how } = props;
  const card = (
    <HeroCard hasCornerButton={Boolean(how)} eyebrow={label} figure={amountText(props)}>
      {typeof percent === 'number' && <ProgressBar onHero percent={percent} label={label} />}
      {detail ? (
        <Text variant="strong" tone="onPrimary" align={percent === undefined ? undefined : 'right'}>
          {detail}
        </Text>
      ) : null}
    </HeroCard>
  );
  return (
    <View>
      {onPress ? (
        <Touchable aria-label={spokenText(props)} onPress={onPress} style={styles.hero}>
          {card}
        </Touchable>
      ) : (
        card
      )}
      {how && <HowButton label={label} how={how} tone="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: space.xs, paddingRight: space.xs },
  besideHow: { marginRight: space.xxl + space.xs },
  hero: { borderRadius: radius.hero },
});
