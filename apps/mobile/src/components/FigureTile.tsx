import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/layout';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | number;
  caption?: string;
  testID: string;
}

export function FigureTile({ label, value, caption, testID }: Props): ReactNode {
  return (
    <Card soft style={styles.tile}>
      <View accessible>
        <Text variant="figure" tone="strong" testID={testID}>
          {value}
        </Text>
        <Text variant="label">{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', paddingVertical: space.md },
});
