import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, radius, space } from '../../constants/layout';
import { fonts } from '../../constants/typography';
import { themedStyles } from '../../hooks/use-theme';
import { LiveText, Text } from '../Text';

export function Field({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <LiveText role="alert" tone="danger">
          {error}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });

export const useInputStyles = themedStyles((theme) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.control,
    borderRadius: radius.control,
    backgroundColor: theme.card,
  },
  text: {
    paddingLeft: space.md,
    paddingRight: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: theme.text,
  },
  invalid: { borderColor: theme.danger },
}));
