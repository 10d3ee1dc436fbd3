import { dayOf, isDay, timeOf } from '@holdwell/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { FieldBinding } from '../../hooks/use-form';
import { useTheme } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useInputStyles } from './Field';

/** The value is `YYYY-MM-DD` or `HH:mm`. */
interface Props extends FieldBinding<string> {
  label: string;
  mode: 'date' | 'time';
}

export function DateTimeField(props: Props): ReactNode {
  return (
    <Field label={props.label} error={props.error}>
      {Platform.OS === 'web' ? <BrowserInput {...props} /> : <SystemPicker {...props} />}
    </Field>
  );
}

function SystemPicker({ label, mode, value, onChange, error }: Props): ReactNode {
  const theme = useTheme();
  const { box, text, invalid } = useInputStyles();
  // The picker runs on UTC, so what it shows is what is stored, whichever zone Date believes in.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
    onValueChange: (_event: unknown, chosen: Date) =>
      onChange((mode === 'date' ? dayOf : timeOf)(chosen.toISOString())),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        themeVariant={theme.scheme}
        accentColor={theme.strong}
        style={styles.compact}
      />
    );
  }
  const shown = isDay(value) ? strings.dates.field(value) : value;
  return (
    <Touchable
      label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      style={[box, error !== undefined && invalid]}
    >
      <Text style={text}>{shown}</Text>
    </Touchable>
  );
}

function BrowserInput({ label, mode, value, onChange, error }: Props): ReactNode {
  const { scheme } = useTheme();
  const { box, text, invalid } = useInputStyles();
  const look = { ...box, ...text, ...(error !== undefined && invalid) };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={error !== undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...look,
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        colorScheme: scheme,
      }}
    />
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
