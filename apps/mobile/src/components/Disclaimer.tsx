import type { ReactNode } from 'react';
import { space } from '../constants/layout';
import { strings } from '../i18n';
import { Card } from './Card';
import { Text } from './Text';

export function Disclaimer(): ReactNode {
  return (
    <Card soft style={{ gap: space.sm }}>
      <Text variant="cardTitle">{strings.disclaimer.title}</Text>
      <Text>{strings.disclaimer.body}</Text>
      <Text tone="secondary">{strings.disclaimer.privacy}</Text>
    </Card>
  );
}
