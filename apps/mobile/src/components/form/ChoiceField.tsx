import type { ReactNode } from 'react';
import { Row } from '../Row';
import { Chip } from './Chip';
import { Field } from './Field';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  spokenLabelOf?(option: Value): string;
  markOf?(option: Value): ReactNode;
  value: unknown;
  onChange(value: NoInfer<Value>): void;
  error?: string;
  /** Drawn under the options. */
  children?: ReactNode;
}

/** One out of a few. */
export function ChoiceField<Value extends string | number | null>(props: Props<Value>): ReactNode {
  const { label, options, labelOf, spokenLabelOf, markOf, value, onChange, error, children } =
    props;
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={labelOf(option)}
            spokenLabel={spokenLabelOf?.(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          >
            {markOf?.(option)}
          </Chip>
        ))}
      </Row>
      {children}
    </Field>
  );
}
