import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';
import { space } from './theme';

type Props = {
  /** The placeholder, and what a screen reader calls it. */
  label: string;
  value: string;
  onChange: (query: string) => void;
};

export function SearchInput({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" tone="muted" />}
      trailing={
        value ? (
          <View style={styles.clear}>
            <IconButton
              plain
              icon="close-circle"
              tone="muted"
              label={t('common.clear')}
              onPress={() => onChange('')}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
