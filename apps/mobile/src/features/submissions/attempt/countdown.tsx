import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/platform/clock';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, tones } from '@/ui/theme';

const TICK_MS = 500;
const HURRY_SECONDS = 60;
/** Further off, the closing date says it better. */
const SHOWN_FROM_SECONDS = 86_400;

/** "25:00", or "1:25:00". */
function asClock(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60];
  const padded = rest.map((part) => String(part).padStart(2, '0'));
  return (hours > 0 ? [hours, ...padded] : padded).join(':');
}

export function Countdown({ deadlineAt }: { deadlineAt: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(TICK_MS);
  const seconds = Math.max(0, Math.ceil((Date.parse(deadlineAt) - now.getTime()) / 1000));
  if (seconds > SHOWN_FROM_SECONDS) return null;

  const time = asClock(seconds);
  const tone = seconds <= HURRY_SECONDS ? 'bad' : 'neutral';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('submissions.clock.left', { time })}
      style={[styles.pill, { backgroundColor: tones[tone].ground }]}
    >
      <Icon name="timer-outline" size={18} tone={tone} />
      <Text variant="cardTitle" tone={tone} style={styles.figures}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  figures: { fontVariant: ['tabular-nums'] },
});
