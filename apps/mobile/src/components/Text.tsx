import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Text as NativeText, Platform, type TextProps } from 'react-native';
import { typography } from '../constants/typography';
import { themedStyles } from '../hooks/use-theme';

export type Tone =
  'text' | 'secondary' | 'strong' | 'onStrong' | 'danger' | 'caution' | 'background';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      {...props}
      style={[styles.fit, styles[variant], styles[tone], centered && styles.centered, style]}
    />
  );
}

/** Text that a screen reader speaks when it appears or changes. */
export function LiveText({ children, ...props }: Props & { children: string }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
  }, [children]);
  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  ...typography,
  fit: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  text: { color: theme.text },
  secondary: { color: theme.secondary },
  strong: { color: theme.strong },
  onStrong: { color: theme.onStrong },
  danger: { color: theme.danger },
  caution: { color: theme.caution },
  background: { color: theme.background },
}));
