import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/layout';
import { strings } from '../i18n';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  /** Empty ones are left out. */
  details?: string[];
  warning?: string;
  onPress?(): void;
  locked?: boolean;
  danger?: boolean;
}

export function ListRow({
  icon,
  title,
  details = [],
  warning,
  onPress,
  locked,
  danger,
}: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} size={22} tone={danger ? 'danger' : 'strong'} />
      <View style={styles.text}>
        <Text variant="label" tone={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" tone="secondary">
            {line}
          </Text>
        ))}
        {warning !== undefined && (
          <Text variant="caption" tone="caution">
            {warning}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, ...details, warning].filter(Boolean).join(', ')}
      accessibilityHint={locked ? strings.refusals.needsPremium : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name={locked ? 'lock-closed-outline' : 'chevron-forward'} size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  text: { flex: 1, gap: 2 },
});
