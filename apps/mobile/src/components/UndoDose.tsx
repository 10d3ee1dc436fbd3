import type { DoseLog } from '@holdwell/core';
import type { ReactNode } from 'react';
import { useRuntime, useShownTreatment } from '../hooks/use-app';
import { useSingleFlight } from '../hooks/use-single-flight';
import { strings } from '../i18n';
import { deleteDose } from '../services/doses';
import { useAppStore } from '../store/app-store';
import { attempt, showNotice } from '../store/notice-store';
import { Button } from './Button';

interface Props {
  label: string;
}

/** Made for the corner beside a title, far from the buttons that a thumb is heading for. */
export function UndoDose(props: Props): ReactNode {
  const dose = useAppStore(({ undoable }) => undoable);
  return dose && <UndoButton {...props} dose={dose} />;
}

function UndoButton({ dose, label }: Props & { dose: DoseLog }): ReactNode {
  const app = useRuntime();
  const stillAsLogged = useShownTreatment(({ recentDoses }) =>
    recentDoses.some(({ id, takenAt }) => id === dose.id && takenAt === dose.takenAt),
  );
  const undo = useSingleFlight(() =>
    attempt(async () => {
      await deleteDose(app, dose.id);
      showNotice(strings.dose.removed(dose));
    }),
  );
  return stillAsLogged && <Button variant="outline" label={label} onPress={undo} />;
}
