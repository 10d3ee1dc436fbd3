import type { ReactNode } from 'react';
import { radius, space, TARGET_SIZE } from '../../constants/layout';
import { themedStyles } from '../../hooks/use-theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  spokenLabel?: string;
  selected: boolean;
  onPress(): void;
  /** Drawn before the label while the chip is not selected. */
  children?: ReactNode;
}

export function Chip({ role, label, spokenLabel, selected, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={spokenLabel ?? label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {children !== undefined &&
        (selected ? <Icon name="checkmark" size={16} tone="onStrong" /> : children)}
      <Text variant="label" tone={selected ? 'onStrong' : 'text'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  chip: {
    flexGrow: 1,
    minWidth: TARGET_SIZE,
    maxWidth: '100%',
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: theme.control,
    borderRadius: radius.chip,
    backgroundColor: theme.card,
  },
  selected: { borderColor: theme.strong, backgroundColor: theme.strong },
}));
