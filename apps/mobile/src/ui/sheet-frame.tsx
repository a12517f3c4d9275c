import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetFocus } from './focus';
import { IconButton } from './icon-button';
import { KeyboardAvoider } from './keyboard-avoider';
import { Text } from './text';
import { colors, radius, sizes, space } from './theme';
import { useIsWide } from './use-is-wide';

export type SheetFrameProps = {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Stays in view above the scrolling body. A sheet that has one keeps a steady height. */
  toolbar?: ReactNode;
  /** Stays in view below the scrolling body. */
  footer?: ReactNode;
  children?: ReactNode;
};

const DISMISSAL_MS = 120;

/** iOS drops a picker, a share sheet or a modal that is presented while another is leaving. */
export function afterSheetCloses(next: () => void): void {
  if (Platform.OS === 'ios') setTimeout(next, DISMISSAL_MS);
  else next();
}

function useEntrance(): Animated.Value {
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const entrance = Animated.timing(shown, {
      toValue: 1,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    entrance.start();
    return () => entrance.stop();
  }, [shown]);
  return shown;
}

function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  // The web's `Pressable` can always take the focus, and the focus trap would stop at it.
  const click: object = { onClick: onPress };
  if (Platform.OS === 'web') return <View {...click} style={styles.backdrop} />;
  return <Pressable aria-hidden onPress={onPress} style={styles.backdrop} />;
}

/** The modal under `Sheet` and the confirmation dialog. Screens use those. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  toolbar,
  footer,
  children,
  overlays,
}: SheetFrameProps & { overlays?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const shown = useEntrance();
  const rise = shown.interpolate({ inputRange: [0, 1], outputRange: [isWide ? 8 : 48, 0] });
  const panel = useRef<View>(null);
  useSheetFocus(panel);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoider style={styles.fill}>
        <Animated.View
          style={[
            styles.stage,
            { opacity: shown, paddingTop: insets.top + space.xxl },
            isWide && styles.wideStage,
          ]}
        >
          <Animated.View
            ref={panel}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { paddingBottom: insets.bottom + space.lg, transform: [{ translateY: rise }] },
              isWide && styles.dialog,
              toolbar ? styles.steady : null,
            ]}
          >
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text variant="section" level={2}>
                  {title}
                </Text>
                {subtitle ? <Text variant="subtitle">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {toolbar ? <View style={styles.bar}>{toolbar}</View> : null}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.bar}>{footer}</View> : null}
          </Animated.View>
          <Backdrop onPress={onClose} />
        </Animated.View>
      </KeyboardAvoider>
      {overlays}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xxl },
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.backdrop },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.narrowContent,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.page,
  },
  dialog: { maxWidth: sizes.dialog, borderRadius: radius.hero },
  steady: { height: 620 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.sm },
  bar: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
});
