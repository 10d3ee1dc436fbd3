import type { DoseLog } from '@holdwell/core';
import type { ReactNode } from 'react';
import { useRuntime, useShownTreatment } from '../hooks/use-app';
import { useSingleFlight } from '../hooks/use-single-flight';
import { strings } from '../i18n';
import { deleteDose } from '../services/doses';
import { useAppStore } from '../store/app-store';
import { attempt, showNotice } from '../store/notice-store';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  /** Says what Undo is about, on a screen that does not show the dose. */
  explained?: boolean;
}

/** Made for the corner beside a title, far from the buttons that a thumb is heading for. */
export function UndoDose(props: Props): ReactNode {
  const dose = useAppStore(({ undoable }) => undoable);
  return dose && <UndoButton {...props} dose={dose} />;
}

function UndoButton({ dose, explained }: Props & { dose: DoseLog }): ReactNode {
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
  if (!stillAsLogged) return null;
  return (
    <>
      {explained && (
        <Text variant="caption" tone="secondary">
          {strings.home.doseSaved}
        </Text>
      )}
      <Button variant="outline" label={strings.home.undo} onPress={undo} />
    </>
  );
}
