import BottomSheet from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { useHeight } from '../hooks/useHeight';
import { MIN_TARGET, spacing } from '@/theme';
import { Footer } from '../Footer/Footer';
import { IconButton } from '../IconButton/IconButton';
import { ScrollArea } from '../ScrollArea/ScrollArea';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';
import { getSnapPoints, sheetHeights } from './sheetHeights';
import { useStyles } from './styles';
import { useKeepInView, type ViewElement } from './useKeepInView';

interface Props {
  /** Pinned beside the button that expands the sheet. */
  title: ReactNode;
  /** Pinned at full width under the title. */
  header?: ReactNode;
  /** Pinned to the bottom of the screen. */
  footer?: ReactNode;
  /** How much of the content shows while collapsed. */
  peek?: number;
  /** The part of `peek` that takes precedence over `mapClearance`. */
  minPeek?: number;
  /** How much map, below the status bar, stays uncovered while collapsed. */
  mapClearance?: number;
  /** The same while expanded. */
  topClearance?: number;
  /** A view of the content that is scrolled to if it would be hidden. */
  keptInView?: ViewElement | null;
  /** How much of the map is covered, footer included. */
  onHeightChange?: (height: number, expanded: boolean) => void;
  children: ReactNode;
}

// The library takes its handle as a component. A context feeds it, so that it never remounts.
const HandleContext = createContext<ReactNode>(null);
const Handle = (): ReactNode => useContext(HandleContext);

/** Lies over its parent, which holds the map. */
export function MapSheet({
  title,
  header,
  footer,
  peek = 200,
  minPeek = 0,
  mapClearance = 200,
  topClearance = spacing.md,
  keptInView,
  onHeightChange,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [area, measureArea] = useHeight();
  const [handle, measureHandle] = useHeight();
  const [content, measureContent] = useHeight();
  const [base, measureBase] = useHeight();
  const [visibleHeight, measureVisibleHeight] = useHeight();
  const { scrollRef, contentRef, onScroll } = useKeepInView(
    keptInView ?? null,
    visibleHeight,
    content,
  );
  const [snapIndex, setSnapIndex] = useState(0);
  const sheetRef = useRef<BottomSheet>(null);

  const [low, high] = sheetHeights({
    area,
    handle: Math.max(handle, MIN_TARGET),
    content,
    peek,
    minPeek,
    mapClearance: top + mapClearance,
    topClearance: top + topClearance,
  });
  const snapPoints = useMemo(() => getSnapPoints(area, low, high), [area, low, high]);
  const expanded = snapIndex === 1 && high !== undefined;
  const covered = (expanded ? high : low) + base;

  const report = useEffectEvent(() => onHeightChange?.(covered, expanded));
  useEffect(() => {
    if (handle > 0) report();
  }, [covered, expanded, handle]);

  // The content ends where the screen does, so that all of it can be scrolled to at any height.
  const position = useSharedValue(0);
  const visiblePart = useAnimatedStyle(
    () => ({ height: Math.max(area - position.get() - handle, 0) }),
    [area, handle, position],
  );

  // Changing the `index` prop would make BottomSheet write a shared value during render.
  function toggleExpanded(): void {
    const nextIndex = expanded ? 0 : 1;
    setSnapIndex(nextIndex);
    sheetRef.current?.snapToIndex(nextIndex);
  }

  const pinned = (
    <View onLayout={measureHandle} style={styles.handle}>
      <View style={[styles.grip, !high && styles.invisible]} />
      <TextScaleCap>
        <View style={styles.titleRow}>
          <View style={styles.title}>{title}</View>
          <View style={styles.toggleSlot}>
            {!!high && (
              <IconButton
                icon={expanded ? 'chevron-down' : 'chevron-up'}
                label={t(expanded ? 'showLess' : 'showMore')}
                variant="outlined"
                onPress={toggleExpanded}
              />
            )}
          </View>
        </View>
        {header}
      </TextScaleCap>
    </View>
  );

  return (
    <View style={styles.overlay}>
      <View onLayout={measureArea} style={styles.area}>
        <HandleContext value={pinned}>
          <BottomSheet
            ref={sheetRef}
            snapPoints={snapPoints}
            onChange={setSnapIndex}
            animatedPosition={position}
            animateOnMount={false}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            handleComponent={Handle}
            backgroundComponent={null}
            style={styles.sheet}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel=""
          >
            <Animated.View style={visiblePart}>
              <ScrollArea
                ref={scrollRef}
                onLayout={keptInView === undefined ? undefined : measureVisibleHeight}
                onScroll={onScroll}
                scrollEventThrottle={100}
              >
                <View ref={contentRef} onLayout={measureContent} style={styles.content}>
                  {children}
                </View>
              </ScrollArea>
            </Animated.View>
          </BottomSheet>
        </HandleContext>
      </View>
      <View onLayout={measureBase} style={styles.base}>
        {footer ? <Footer>{footer}</Footer> : <View style={{ height: bottomInset }} />}
      </View>
    </View>
  );
}
