import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from './theme';
import { useTheme } from './theme-provider';

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const { primaryText } = useTheme();
  return (
    <View style={styles.area}>
      <ActivityIndicator
        size="large"
        color={primaryText}
        aria-label={label ?? t('common.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
});
