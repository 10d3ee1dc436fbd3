import type { ReactNode } from 'react';
import { goHome } from '../hooks/navigation';
import { strings } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function MissingScreen({ what = 'page' }: { what?: 'page' | 'record' | 'date' }): ReactNode {
  return (
    <Screen title={strings.missing.heading}>
      <EmptyState icon="search-outline" {...strings.missing[what]}>
        <Button label={strings.common.goHome} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
