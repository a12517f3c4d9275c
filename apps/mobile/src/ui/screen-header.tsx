import { router, type Href } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Inline } from './layout';
import { MenuContext } from './menu-context';
import { Text } from './text';
import { sizes, space } from './theme';
import { useHardwareBack } from './use-hardware-back';

type TitleProps = {
  title: string;
  subtitle?: string;
  /** Stands before the subtitle, for a header whose end is taken by a button. */
  badge?: ReactNode;
};

export type ScreenHeaderProps = TitleProps & {
  /**
   * Shows the back button. An href is where it leads when there is no history, as after a reload;
   * a function replaces going back. Without it the menu button shows, if a drawer offers one.
   */
  back?: Href | (() => void);
  /** Buttons or a badge at the end of the header. */
  actions?: ReactNode;
  /** Drawn in place of the title and subtitle, such as a `BrandMark`. */
  header?: ReactNode;
};

/** A screen's heading. Use it in the body when `header` has taken its place. */
export function ScreenTitle({
  title,
  subtitle,
  badge,
  compact,
}: TitleProps & { compact?: boolean }): ReactNode {
  return (
    <View>
      <Text variant={compact ? 'heading' : 'title'} level={1} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <View style={styles.under}>
          {badge}
          <Text variant="subtitle" numberOfLines={2} style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function goBack(back: Href | (() => void)): void {
  if (typeof back === 'function') back();
  else if (router.canGoBack()) router.back();
  else router.replace(back);
}

function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  // Left alone, Android's would close the app on a screen that a link had opened.
  useHardwareBack(onPress);
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={onPress} />;
}

export function ScreenHeader({
  title,
  subtitle,
  badge,
  back,
  actions,
  header,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { openMenu } = use(MenuContext);
  return (
    <Inline style={styles.header}>
      {back ? (
        <BackButton onPress={() => goBack(back)} />
      ) : (
        openMenu && <IconButton icon="menu" label={t('common.openMenu')} onPress={openMenu} />
      )}
      <View style={styles.middle}>
        {header ?? (
          <ScreenTitle
            title={title}
            subtitle={subtitle}
            badge={badge}
            compact={Boolean(back ?? openMenu)}
          />
        )}
      </View>
      {actions ? <Inline gap="sm">{actions}</Inline> : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.tap, gap: 12 },
  middle: { flex: 1 },
  under: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  subtitle: { flexShrink: 1 },
});
