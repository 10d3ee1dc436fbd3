import { usePreventRemove } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { goBack } from '../../hooks/navigation';
import type { Form } from '../../hooks/use-form';
import { strings } from '../../i18n';
import { ask } from '../../store/dialog-store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen, type ScreenProps } from '../Screen';

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  form: Omit<Form<object>, 'draft' | 'field'>;
  onSave(): Promise<unknown>;
  /** For a record that is already stored. */
  removal?: { label: string; question: string; run(): Promise<void> } | null;
}

/** A screen that saves once and then closes, and asks before it throws away what was typed. */
export function FormScreen({ form, onSave, removal, children, ...screen }: Props): ReactNode {
  const [leaving, setLeaving] = useState(false);
  // The screen can still be tapped while it slides away.
  const finished = useRef(false);

  const allowLeaving = usePreventRemove(form.changed && !leaving, ({ repeat }) => {
    const discard = (): void => {
      setLeaving(true);
      repeat();
    };
    ask({
      title: strings.form.discardTitle,
      body: strings.form.discardBody,
      choices: [{ label: strings.form.discard, destructive: true, onChoose: discard }],
      cancelLabel: strings.form.keepEditing,
    });
  });

  const finishWith = (action: () => Promise<unknown>): Promise<void> =>
    form.submit(async () => {
      if (finished.current) return;
      await action();
      finished.current = true;
      setLeaving(true);
      allowLeaving();
      goBack();
    });

  return (
    <Screen
      {...screen}
      footer={<Submit form={form} label={strings.common.save} onPress={() => finishWith(onSave)} />}
    >
      {children}
      {removal && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={removal.label}
          onPress={() =>
            ask({
              title: removal.question,
              body: strings.common.cannotUndo,
              choices: [
                {
                  label: strings.common.delete,
                  destructive: true,
                  onChoose: () => finishWith(removal.run),
                },
              ],
              cancelLabel: strings.common.keep,
            })
          }
        />
      )}
    </Screen>
  );
}

interface SubmitProps {
  form: Pick<Form<object>, 'busy' | 'failure'>;
  label: string;
  danger?: boolean;
  onPress(): void;
}

export function Submit({ form, label, danger, onPress }: SubmitProps): ReactNode {
  return (
    <>
      {form.failure !== undefined && <Banner kind="danger" text={form.failure} />}
      <Button
        label={label}
        variant={danger ? 'danger' : 'primary'}
        busy={form.busy}
        onPress={onPress}
      />
    </>
  );
}
