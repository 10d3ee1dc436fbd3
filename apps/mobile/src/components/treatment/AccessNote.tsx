import type { TreatmentAccess } from '@holdwell/core';
import type { ReactNode } from 'react';
import { strings } from '../../i18n';
import { Banner } from '../Banner';

export function AccessNote({ access }: { access: TreatmentAccess }): ReactNode {
  return (
    access !== 'writable' && <Banner kind="info" text={strings.treatment.accessNotes[access]} />
  );
}
