import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/layout';
import { useTheme } from '../hooks/use-theme';
import { Icon } from './Icon';
import { LiveText } from './Text';

const KINDS = {
  info: { icon: 'information-circle-outline', tone: 'text', ground: 'soft' },
  caution: { icon: 'notifications-off-outline', tone: 'caution', ground: 'cautionSoft' },
  danger: { icon: 'alert-circle-outline', tone: 'danger', ground: 'dangerSoft' },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  text: string;
  children?: ReactNode;
}

export function Banner({ kind, text, children }: Props): ReactNode {
  const { icon, tone, ground } = KINDS[kind];
  return (
    <View style={[styles.banner, { backgroundColor: useTheme()[ground] }]}>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <LiveText tone={tone}>{text}</LiveText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control, padding: space.md, gap: space.md },
  message: { flexDirection: 'row', gap: space.sm },
});
