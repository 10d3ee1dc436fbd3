import { accessTo, shownTreatment, type Treatment, type TreatmentAccess } from '@holdwell/core';
import { useSnapshot } from './use-app';

export type LinkedTreatment = Pick<Treatment, 'id' | 'name' | 'kind'> & { access: TreatmentAccess };

/** The treatment that a link names, or Home's when it names none. */
export function useLinkedTreatment(id: string | undefined): LinkedTreatment | undefined {
  return useSnapshot((snapshot) => {
    const found =
      id === undefined
        ? shownTreatment(snapshot)
        : snapshot.treatments.find((each) => each.id === id);
    return (
      found && {
        id: found.id,
        name: found.name,
        kind: found.kind,
        access: accessTo(snapshot, found),
      }
    );
  });
}
