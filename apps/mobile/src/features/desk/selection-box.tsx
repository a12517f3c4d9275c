import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Touchable } from '@/ui/touchable';

interface Props {
  name: string;
  checked: boolean;
  onPress: () => void;
}

export function SelectionBox({ name, checked, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={t('desk.select.person', { name })}
      onPress={onPress}
      style={styles.box}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
});
