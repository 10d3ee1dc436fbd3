import { SEVERITIES, SYMPTOM_TYPES, type Symptom } from '@holdwell/core';
import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/use-form';
import { strings } from '../../i18n';
import { Chip } from '../form/Chip';
import { ChoiceField } from '../form/ChoiceField';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { Row } from '../Row';

/** Each chosen symptom gets its severity below the chips, so that no chip moves. */
export function SymptomChips({ value, onChange }: FieldBinding<Symptom[]>): ReactNode {
  const { list, types, severities, severityOf } = strings.symptoms;
  return (
    <>
      <Field label={list}>
        <Row role="group" aria-label={list}>
          {SYMPTOM_TYPES.map((type) => {
            const others = value.filter((symptom) => symptom.type !== type);
            const selected = others.length < value.length;
            return (
              <Chip
                key={type}
                role="checkbox"
                label={types[type]}
                selected={selected}
                onPress={() => onChange(selected ? others : [...value, { type, severity: 'mild' }])}
              >
                <Icon name="add" size={16} />
              </Chip>
            );
          })}
        </Row>
      </Field>
      {value.map((symptom) => (
        <ChoiceField
          key={symptom.type}
          label={severityOf(types[symptom.type])}
          options={SEVERITIES}
          labelOf={(severity) => severities[severity]}
          value={symptom.severity}
          onChange={(severity) =>
            onChange(value.map((each) => (each === symptom ? { ...each, severity } : each)))
          }
        />
      ))}
    </>
  );
}
