import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../constants/layout';
import { themedStyles } from '../hooks/use-theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  headingLevel?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, headingLevel = 2, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.message}>
        <View style={styles.disc}>
          <Icon name={icon} size={28} />
        </View>
        <Text variant="cardTitle" centered role="heading" aria-level={headingLevel}>
          {title}
        </Text>
        {body !== undefined && (
          <Text tone="secondary" centered>
            {body}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  message: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  disc: { padding: space.lg, borderRadius: radius.round, backgroundColor: theme.soft },
}));
