import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { en } from '@/locales/en';
import { i18n } from '@/platform/i18n';
import { IconButton } from '@/ui/icon-button';
import { Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text, type Ink } from '@/ui/text';

export interface Explanation {
  title: string;
  text: string;
}

export type Topic = keyof typeof en.reports.how;

/** The explanations of the common figures, as in `how={explain('attendance')}`. */
export function explain(...topics: Topic[]): Explanation[] {
  return topics.map((topic) => ({
    title: i18n.t(`reports.how.${topic}.title`),
    text: i18n.t(`reports.how.${topic}.text`),
  }));
}

interface Props {
  /** What it stands beside, for screen readers. */
  label: string;
  how: Explanation[];
  tone?: Ink;
}

/** The ⓘ in the corner of a card. It opens a sheet that says how the figures are worked out. */
export function HowButton({ label, how, tone = 'muted' }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.corner}>
      <IconButton
        plain
        icon="information-circle-outline"
        tone={tone}
        label={t('reports.howOf', { label })}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t('reports.howTitle')} visible={open} onClose={() => setOpen(false)}>
        {how.map(({ title, text }) => (
          <Stack key={title} gap="xs">
            <Text variant="cardTitle" level={3}>
              {title}
            </Text>
            <Text>{text}</Text>
          </Stack>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 2, right: 2 },
});
