import { addMonths, type Month } from '@holdwell/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/layout';
import { strings } from '../i18n';
import { RoundButton } from './Button';

interface Props {
  month: Month;
  onChange(month: Month): void;
  /** Drawn between the two arrows. */
  children: ReactNode;
}

export function MonthStepper({ month, onChange, children }: Props): ReactNode {
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="chevron-back"
        label={strings.calendar.previous}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <View style={styles.middle}>{children}</View>
      <RoundButton
        icon="chevron-forward"
        label={strings.calendar.next}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  middle: { flex: 1 },
});
