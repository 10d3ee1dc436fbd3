import { SECOND_MS } from '@holdwell/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/use-theme';

const SIZE = 264;
const STROKE = 16;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  secondsLeft: number;
  totalSeconds: number;
  children: ReactNode;
}

export function ProgressRing({ secondsLeft, totalSeconds, children }: Props): ReactNode {
  const theme = useTheme();
  const unfilled = useSharedValue(secondsLeft / totalSeconds);

  // Each second sets the next target, so the ring catches up after any time in the background.
  useEffect(() => {
    const inOneSecond = Math.max(secondsLeft - 1, 0) / totalSeconds;
    unfilled.set(withTiming(inOneSecond, { duration: SECOND_MS, easing: Easing.linear }));
  }, [secondsLeft, totalSeconds, unfilled]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * unfilled.get() }));

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.fromTwelve}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={theme.soft} />
          <AnimatedCircle
            {...RING}
            stroke={theme.accent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', minHeight: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTwelve: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
