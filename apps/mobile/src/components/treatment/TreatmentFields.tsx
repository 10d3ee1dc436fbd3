import { NAME_LIMIT, TREATMENT_KINDS } from '@holdwell/core';
import type { ReactNode } from 'react';
import type { Form } from '../../hooks/use-form';
import { strings } from '../../i18n';
import type { NewTreatment, TreatmentDraft } from '../../services/treatments';
import { Card } from '../Card';
import { DateTimeField } from '../form/DateTimeField';
import { Field } from '../form/Field';
import { Select } from '../form/Select';
import { SwitchRow } from '../form/SwitchRow';
import { TextField } from '../form/TextField';

export function TreatmentFields({ form }: { form: Form<TreatmentDraft> }): ReactNode {
  const { name, kind, kinds } = strings.treatment;
  return (
    <>
      <TextField {...form.field('name')} label={name} limit={NAME_LIMIT} autoCorrect={false} />
      <Field label={kind}>
        <Select
          {...form.field('kind')}
          label={kind}
          options={TREATMENT_KINDS}
          labelOf={(option) => kinds[option]}
        />
      </Field>
    </>
  );
}

export function FirstReminderCard({ form }: { form: Form<NewTreatment> }): ReactNode {
  return (
    <Card>
      <SwitchRow
        {...form.field('remind')}
        label={strings.reminders.daily}
        caption={strings.reminders.skipsLogged}
      />
      <DateTimeField {...form.field('time')} mode="time" label={strings.common.time} />
    </Card>
  );
}
