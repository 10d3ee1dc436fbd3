import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import glyphs from '../../assets/icons.json';
import { fonts } from '../constants/typography';
import { useTheme } from '../hooks/use-theme';
import type { Tone } from './Text';

export type IconName = keyof typeof glyphs;

export function Icon({
  name,
  size = 20,
  tone = 'strong',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const color = useTheme()[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { color, fontSize: size, lineHeight: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: fonts.icons, userSelect: 'none' } });
