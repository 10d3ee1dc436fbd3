import type { ReactNode } from 'react';
import type { Query } from '../hooks/use-query';
import { strings } from '../i18n';
import { describeError } from '../i18n/describe-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Draws nothing while a query loads: reads take a few milliseconds, and a spinner would only flicker. */
export function LoadFailure({ query }: { query: Query<unknown> }): ReactNode {
  if (query.status !== 'failed') return null;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={strings.errors.loadTitle}
      body={describeError(query.error)}
    >
      <Button label={strings.common.retry} onPress={query.retry} />
    </EmptyState>
  );
}
