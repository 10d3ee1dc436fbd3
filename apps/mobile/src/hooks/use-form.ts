import { Refusal, type FieldName } from '@holdwell/core';
import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { strings } from '../i18n';
import { describeError } from '../i18n/describe-error';
import { useSingleFlight } from './use-single-flight';

export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface Form<Draft> {
  draft: Draft;
  changed: boolean;
  busy: boolean;
  /** What to say beside the button when the last submit failed. */
  failure: string | undefined;
  field<Key extends keyof Draft>(key: Key): FieldBinding<Draft[Key]>;
  /** Runs one action at a time. If it fails, the draft stays as it was typed. */
  submit(action: () => Promise<unknown>): Promise<void>;
}

/** The services hold the rules. A form puts their refusal beside the field that it names. */
export function useForm<Draft extends object>(initial: Draft): Form<Draft> {
  const [opening] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [problem, setProblem] = useState<{ field?: FieldName; text: string }>();
  const [busy, setBusy] = useState(false);

  const submit = useSingleFlight(async (action: () => Promise<unknown>) => {
    setProblem(undefined);
    setBusy(true);
    try {
      await action();
    } catch (error) {
      const field =
        error instanceof Refusal && error.field && error.field in draft ? error.field : undefined;
      setProblem({ field, text: describeError(error) });
    }
    setBusy(false);
  });

  return {
    draft,
    busy,
    submit,
    changed: !dequal(draft, opening),
    failure: problem?.field ? strings.form.seeAbove : problem?.text,
    field: (key) => ({
      value: draft[key],
      error: problem?.field === key ? problem.text : undefined,
      onChange(value) {
        setDraft((typed) => ({ ...typed, [key]: value }));
        if (problem?.field === key) setProblem(undefined);
      },
    }),
  };
}
