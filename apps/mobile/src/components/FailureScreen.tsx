import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../constants/layout';
import { strings } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for the whole app, so it leans on neither the router nor the database. */
export function FailureScreen({
  title,
  body,
  onRetry,
}: {
  title: string;
  body: string;
  onRetry(): void;
}): ReactNode {
  return (
    <ScrollView role="main" contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" title={title} body={body} headingLevel={1}>
        <Button label={strings.common.retry} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 64,
  },
});
