import { TIMER_LENGTHS, type TimerLength } from '@holdwell/core';
import type { ReactNode } from 'react';
import type { FieldBinding } from '../../hooks/use-form';
import { strings } from '../../i18n';
import { ChoiceField } from '../form/ChoiceField';

export function DefaultTimerField(binding: FieldBinding<TimerLength>): ReactNode {
  return (
    <ChoiceField
      {...binding}
      label={strings.settings.defaultTimer}
      options={TIMER_LENGTHS}
      labelOf={strings.timer.length}
    />
  );
}
