import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './styles';

const RIPPLE_MS = 3_600;

/** Slow rings, as on still water. With reduced motion there is one ring, at rest. */
export function Pulse({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();

  return (
    <View style={styles.pulse}>
      {reducedMotion ? (
        <View style={[styles.ripple, styles.stillRipple]} />
      ) : (
        [0, 0.5].map(headStart => <Ripple key={headStart} headStart={headStart} />)
      )}
      {children}
    </View>
  );
}

function Ripple({ headStart }: { headStart: number }): ReactElement {
  const styles = useStyles();
  const cycle = useSharedValue(0);

  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, { duration: RIPPLE_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(cycle);
  }, [cycle]);

  const spreading = useAnimatedStyle(() => {
    const age = (cycle.get() + headStart) % 1;
    return { opacity: 0.34 * (1 - age), transform: [{ scale: 0.15 + 0.85 * age }] };
  });

  return <Animated.View style={[styles.ripple, spreading]} />;
}
