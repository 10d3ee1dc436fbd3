import type { Treatment } from '@holdwell/core';
import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/use-form';
import { strings } from '../../i18n';
import { ChoiceField } from '../form/ChoiceField';

interface Props extends FieldBinding<string | null> {
  treatments: Treatment[];
  nullLabel: string;
}

export function TreatmentChoice({ treatments, nullLabel, ...binding }: Props): ReactNode {
  return (
    <ChoiceField
      {...binding}
      label={strings.common.treatment}
      options={[...treatments.map(({ id }) => id), null]}
      labelOf={(option) => treatments.find(({ id }) => id === option)?.name ?? nullLabel}
    />
  );
}
