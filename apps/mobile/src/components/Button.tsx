import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, radius, space, TARGET_SIZE } from '../constants/layout';
import { themedStyles, useTheme } from '../hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onStrong',
  soft: 'strong',
  outline: 'text',
  plain: 'strong',
  danger: 'onStrong',
  plainDanger: 'danger',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  /** Shares a `Row` evenly with its neighbours. */
  grow?: boolean;
  /** For a label that changes too often to be read aloud. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  grow,
  spokenLabel,
}: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const tone = TONES[variant];
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, styles[variant], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="label" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function RoundButton({
  label,
  icon,
  onPress,
}: Pick<Props, 'label' | 'onPress'> & { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.round, styles.soft]}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  grow: { flexGrow: 1, minWidth: '40%' },
  round: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  primary: { backgroundColor: theme.strong },
  soft: { backgroundColor: theme.soft },
  outline: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.control },
  plain: {},
  danger: { backgroundColor: theme.danger },
  plainDanger: {},
}));
