import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, TARGET_SIZE } from '../../constants/layout';
import type { FieldBinding } from '../../hooks/use-form';
import { themedStyles } from '../../hooks/use-theme';
import { Text, type Tone } from '../Text';
import { Touchable } from '../Touchable';

interface Props extends FieldBinding<boolean> {
  label: string;
  caption: string;
  captionTone?: Tone;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({
  label,
  caption,
  captionTone = 'secondary',
  value,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={caption}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="cardTitle">{label}</Text>
        <Text variant="caption" tone={captionTone}>
          {caption}
        </Text>
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  track: {
    width: 52,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: theme.control,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.strong },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: theme.card },
}));
