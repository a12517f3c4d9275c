import type { Me } from '@lectern/core/contract/accounts';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '@/ui/brand-mark';
import { useTrappedFocus } from '@/ui/focus';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';
import { Touchable } from '@/ui/touchable';
import { useIsWide } from '@/ui/use-is-wide';
import { assetSource } from '../api';
import { linkProps, useMenu, type MenuEntry } from './menu';

interface Props {
  me: Me;
  /** A closed drawer is still drawn, off screen, where no reader or keyboard should find it. */
  hidden: boolean;
  onChoose: (entry: MenuEntry) => void;
}

export function SideMenu({ me: { member, institution }, hidden, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { primary } = useTheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const { entries, active } = useMenu(member.role);
  const rows = useRef<View>(null);
  useTrappedFocus(rows, !useIsWide() && !hidden);

  return (
    <ScrollView
      aria-hidden={hidden}
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <View style={styles.brand}>
        <BrandMark
          name={institution.name}
          logo={institution.logoUrl && assetSource(institution.logoUrl)}
          tag={t(`navigation.roles.${member.role}`)}
        />
      </View>
      <View ref={rows} role="navigation" aria-label={t('navigation.menu')} style={styles.rows}>
        {entries.map((entry) => {
          const isActive = entry === active;
          const tone = isActive ? 'onPrimary' : 'default';
          return (
            <Touchable
              key={entry.href}
              {...linkProps(isActive)}
              skipsTab={hidden}
              onPress={() => onChoose(entry)}
              style={[styles.row, isActive && { backgroundColor: primary }]}
            >
              <Icon name={entry.icon} size={22} tone={tone} />
              <Text variant="strong" tone={tone} style={styles.label}>
                {t(`navigation.${entry.label}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  brand: { padding: 24, borderBottomWidth: 1, borderBottomColor: colors.divider },
  rows: { padding: 12, gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  label: { flex: 1, fontSize: 15 },
});
