import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../constants/layout';

/** Side by side, wrapping when large text leaves no room. */
export function Row({ spread, style, ...props }: ViewProps & { spread?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});
