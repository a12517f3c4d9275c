// The only file that imports the gesture and animation libraries. Reach it through a lazy import.
import type { Group } from '@lectern/core/rules/outline';
import type { Move } from '@lectern/core/rules/outline-moves';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '@/ui/icon';
import { ScrollerContext } from '@/ui/scroller';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';
import { Touchable } from '@/ui/touchable';
import { createDragger, SURFACE, type Dragger, type Lift } from './dragger';
import type { Subject } from './drop-slots';

/** Less than a scroll view needs, so that a touch on a handle drags rather than scrolls. */
const START_DISTANCE = 4;
const MARK_WIDTH = 2;

const DraggerContext = createContext<Dragger | null>(null);

interface Props {
  groups: Group[];
  onDrop: (move: Move) => void;
  children: ReactNode;
}

/** Surrounds a syllabus whose rows are `DropTarget`s, and draws what is being dragged over it. */
export function DragSurface({ groups, onDrop, children }: Props): ReactNode {
  const { primary, primaryEdge } = useTheme();
  const scroller = use(ScrollerContext);
  const y = useSharedValue(0);
  const [lift, setLift] = useState<Lift | null>(null);
  const [dragger] = useState(() =>
    createDragger({ scroller, show: setLift, follow: (next) => y.set(next) }),
  );
  useEffect(() => dragger.setOutline(groups, onDrop), [dragger, groups, onDrop]);
  useEffect(() => () => dragger.finish(false), [dragger]);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <DraggerContext value={dragger}>
        <DropTarget id={SURFACE} style={styles.surface}>
          {children}
        </DropTarget>
      </DraggerContext>
      {lift && (
        <View aria-hidden style={styles.overlay}>
          <View style={[styles.home, lift.home]} />
          {lift.slot && (
            <View
              style={[
                styles.mark,
                {
                  top: lift.slot.top - MARK_WIDTH,
                  left: lift.slot.left,
                  width: lift.slot.width,
                  height: lift.slot.height + 2 * MARK_WIDTH,
                },
              ]}
            />
          )}
          <Animated.View
            style={[
              styles.ghost,
              { backgroundColor: primary, borderColor: primaryEdge },
              following,
            ]}
          >
            <Text variant="strong" tone="onPrimary" numberOfLines={1} style={styles.ghostTitle}>
              {lift.title}
            </Text>
            <Icon name="reorder-two-outline" size={22} tone="onPrimary" />
          </Animated.View>
        </View>
      )}
    </GestureHandlerRootView>
  );
}

/** The box of an item or a section. */
export function DropTarget({ id, ...view }: ViewProps & { id: string }): ReactNode {
  const dragger = use(DraggerContext);
  return (
    <View
      {...view}
      testID={`box-${id}`}
      collapsable={false}
      ref={(box) => dragger?.register(id, box)}
    />
  );
}

interface HandleProps extends Subject {
  /** Opens the menu, which also has every move for those who cannot drag. */
  onPress: () => void;
  /** Takes the keyboard's focus whenever this changes, so that a moved row keeps it. */
  focusKey?: object;
}

export function DragHandle({ kind, id, title, onPress, focusKey }: HandleProps): ReactNode {
  const { t } = useTranslation();
  const dragger = use(DraggerContext);
  const button = useRef<View>(null);
  useEffect(() => {
    if (focusKey) button.current?.focus();
  }, [focusKey]);

  const pan = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .runOnJS(true)
    .minDistance(START_DISTANCE)
    .onBegin(({ absoluteY }) => dragger?.touch(absoluteY))
    .onStart(() => void dragger?.start({ kind, id, title }))
    .onUpdate(({ absoluteY }) => dragger?.update(absoluteY))
    .onEnd((_event, dropped) => dragger?.finish(dropped));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Touchable
          ref={button}
          aria-label={t('syllabus.options', { title })}
          onPress={() => dragger?.hasJustFinished() || onPress()}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" size={22} tone="muted" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Without a style the root fills its parent, which inside a scroll view has no height.
  root: { flexGrow: 0 },
  surface: { gap: space.md },
  handle: {
    width: sizes.tap,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inner,
  },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  home: {
    position: 'absolute',
    borderRadius: radius.inner,
    backgroundColor: colors.card,
    opacity: 0.75,
  },
  mark: {
    position: 'absolute',
    borderWidth: MARK_WIDTH,
    borderRadius: radius.inner,
    borderColor: colors.accentText,
  },
  ghost: {
    position: 'absolute',
    top: -sizes.tap / 2,
    right: space.lg,
    maxWidth: '65%',
    height: sizes.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.inner,
  },
  ghostTitle: { flexShrink: 1 },
});
