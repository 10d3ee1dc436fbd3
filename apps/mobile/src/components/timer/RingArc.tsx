import { SECOND_MS } from '@holdwell/core';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/use-theme';

const STROKE = 16;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface Progress {
  secondsLeft: number;
  totalSeconds: number;
}

export default function RingArc({
  secondsLeft,
  totalSeconds,
  size,
}: Progress & { size: number }): ReactNode {
  const theme = useTheme();
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE) / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ring.r;
  const unfilled = useSharedValue(secondsLeft / totalSeconds);

  // Each second sets the next target, so the ring catches up after any time in the background.
  useEffect(() => {
    const inOneSecond = Math.max(secondsLeft - 1, 0) / totalSeconds;
    unfilled.set(withTiming(inOneSecond, { duration: SECOND_MS, easing: Easing.linear }));
  }, [secondsLeft, totalSeconds, unfilled]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: circumference * unfilled.get() }));

  return (
    <Svg width={size} height={size}>
      <Circle {...ring} stroke={theme.soft} />
      <AnimatedCircle
        {...ring}
        stroke={theme.accent}
        strokeLinecap="round"
        strokeDasharray={circumference}
        animatedProps={arc}
      />
    </Svg>
  );
}
