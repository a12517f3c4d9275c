import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { colors, radius, space } from './theme';

/** While this holds true, every `Screen` shows the banner above its header. */
export const OfflineContext = createContext(false);

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" color={colors.onInverse} />
      <Text variant="strong" style={styles.label}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.inner,
    backgroundColor: colors.inverse,
  },
  label: { color: colors.onInverse },
});
