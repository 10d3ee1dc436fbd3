import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Required, so that no control can be built without a name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
