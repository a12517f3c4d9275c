import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { linkProps, useMenu } from './menu';

function filled(icon: IconName): IconName {
  return icon.replace('-outline', '') as IconName;
}

/** A participant's menu on a phone. */
export function TabBar(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { entries, active } = useMenu('participant');
  const tabs = entries.filter((entry) => !entry.hasNoTab);

  return (
    <View
      role="navigation"
      aria-label={t('navigation.menu')}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.xs) }]}
    >
      {tabs.map((entry) => {
        const isActive = entry === active;
        const tone = isActive ? 'primary' : 'muted';
        return (
          <Touchable
            key={entry.href}
            {...linkProps(isActive)}
            onPress={() => router.navigate(entry.href)}
            style={styles.tab}
          >
            <Icon name={isActive ? filled(entry.icon) : entry.icon} size={24} tone={tone} />
            <Text tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
              {t(`navigation.${entry.label}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: space.xs,
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // Sized by its label, which an equal share of a 320 px screen would cut.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
