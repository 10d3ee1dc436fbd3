import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Progress } from './RingArc';

const SIZE = 264;

// The countdown is drawn first, and does not wait for Reanimated to start.
const RingArc = lazy(() => import('./RingArc'));

export function ProgressRing({
  children,
  ...progress
}: Progress & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.fromTwelve}>
        <Suspense>
          <RingArc {...progress} size={SIZE} />
        </Suspense>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', minHeight: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTwelve: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
