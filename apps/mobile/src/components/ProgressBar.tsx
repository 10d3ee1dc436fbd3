import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../constants/layout';
import { themedStyles } from '../hooks/use-theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { borderRadius: radius.round, backgroundColor: theme.border },
  fill: { height: 4, borderRadius: radius.round, backgroundColor: theme.accent },
}));
