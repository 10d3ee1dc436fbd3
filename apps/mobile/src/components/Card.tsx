import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../constants/layout';
import { themedStyles } from '../hooks/use-theme';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  soft?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, soft, style }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, soft ? styles.soft : styles.white, style]}>{children}</View>;
}

/** A card of rows with a line between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

export function Group({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="group" tone="secondary" role="heading" aria-level={2}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.lg },
  soft: { backgroundColor: theme.soft },
  white: {
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.border,
    boxShadow: '0 1px 3px rgba(15, 22, 19, 0.05)',
  },
  list: { paddingVertical: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: theme.border },
  group: { gap: space.sm },
}));
