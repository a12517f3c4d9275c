import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenFocus } from './focus';
import { KeyboardAvoider } from './keyboard-avoider';
import { OfflineBanner, OfflineContext } from './offline-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { keyboardScrolls } from './scroller';
import { colors, sizes, space } from './theme';
import { useDocumentTitle } from './use-document-title';
import { useIsWide } from './use-is-wide';

export type ScreenFrameProps = ScreenHeaderProps & {
  /** The most that the content may spread: `narrow` suits forms. */
  width?: 'narrow' | 'wide';
  /** Stays in view under the header: tabs, a search box or filters. */
  toolbar?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
};

/** Centres its children between the gutters. */
export function Gutters({
  width = 'wide',
  style,
  ...rest
}: ViewProps & Pick<ScreenFrameProps, 'width'>): ReactNode {
  const paddingHorizontal = useIsWide() ? space.xxl : space.xl;
  const maxWidth = width === 'narrow' ? sizes.narrowContent : sizes.wideContent;
  return <View {...rest} style={[styles.gutters, { maxWidth, paddingHorizontal }, style]} />;
}

type Scrolling = {
  refreshControl?: ReactElement<RefreshControlProps>;
  keyboardShouldPersistTaps: 'handled';
  tabIndex?: 0;
  contentContainerStyle: { paddingTop: number; paddingBottom: number };
};

/** The props that the scrolling body of a `Screen` and of a `ListScreen` share. */
export function useScrolling(onRefresh: (() => unknown) | undefined): Scrolling {
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setRefreshing(false));
  }

  return {
    refreshControl:
      onRefresh && Platform.OS !== 'web' ? (
        <RefreshControl refreshing={refreshing} onRefresh={refresh} />
      ) : undefined,
    keyboardShouldPersistTaps: 'handled',
    ...keyboardScrolls,
    contentContainerStyle: { paddingTop: space.xs, paddingBottom: insets.bottom + space.xxl },
  };
}

/** What surrounds the body of `Screen` and `ListScreen`. Use it for a body that scrolls itself. */
export function ScreenFrame({
  width,
  toolbar,
  footer,
  children,
  ...header
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOffline = use(OfflineContext);
  useDocumentTitle(t('common.documentTitle', { title: header.title }));
  const body = useRef<View>(null);
  useScreenFocus(body);

  return (
    <KeyboardAvoider
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Gutters width={width} style={[styles.top, isWide && styles.wideTop]}>
        {isOffline && <OfflineBanner />}
        <ScreenHeader {...header} />
        {toolbar}
      </Gutters>
      <View ref={body} role="main" style={styles.body}>
        {children}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.lg) }]}>
          <Gutters width={width} style={styles.footerContent}>
            {footer}
          </Gutters>
        </View>
      ) : null}
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  gutters: { width: '100%', alignSelf: 'center' },
  top: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.md },
  wideTop: { paddingTop: space.xxl, paddingBottom: space.lg },
  body: { flex: 1 },
  footer: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { gap: space.md },
});
