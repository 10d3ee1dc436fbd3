import { countCharacters, limitEdit, noteLimit } from '@holdwell/core';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { space } from '../../constants/layout';
import { openPaywall } from '../../hooks/navigation';
import { useAllows, useSnapshot } from '../../hooks/use-app';
import type { FieldBinding } from '../../hooks/use-form';
import { useTheme } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import { Button } from '../Button';
import { Row } from '../Row';
import { LiveText, Text } from '../Text';
import { Field, useInputStyles } from './Field';

interface Props
  extends
    FieldBinding<string>,
    Pick<
      TextInputProps,
      'placeholder' | 'multiline' | 'autoCapitalize' | 'autoCorrect' | 'selectTextOnFocus'
    > {
  label: string;
  limit?: number;
}

export function TextField({ label, value, onChange, error, limit, ...input }: Props): ReactNode {
  const theme = useTheme();
  const { box, text, invalid } = useInputStyles();
  return (
    <Field label={label} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value}
        // maxLength counts UTF-16 units, which would split emoji and break Japanese input.
        onChange={({ nativeEvent }) => {
          const { isComposing } = nativeEvent as { isComposing?: boolean };
          onChange(limitEdit(value, nativeEvent.text, limit ?? Infinity, isComposing));
        }}
        keyboardAppearance={theme.scheme}
        placeholderTextColor={theme.secondary}
        style={[box, text, input.multiline && styles.multiline, error !== undefined && invalid]}
      />
      {limit !== undefined && <Counter count={countCharacters(value)} limit={limit} />}
    </Field>
  );
}

function Counter({ count, limit }: { count: number; limit: number }): ReactNode {
  const full = count >= limit;
  return (
    <Row style={styles.counter}>
      {full && (
        <LiveText variant="caption" tone="danger">
          {count > limit ? strings.form.overLimit(count - limit) : strings.form.atLimit}
        </LiveText>
      )}
      <Text variant="caption" tone={full ? 'danger' : 'secondary'}>
        {strings.form.counter(count, limit)}
      </Text>
    </Row>
  );
}

export function NoteField(binding: FieldBinding<string>): ReactNode {
  const limit = useSnapshot(({ settings }) => noteLimit(settings));
  const longNotes = useAllows('longNotes');
  return (
    <>
      <TextField
        {...binding}
        label={strings.form.note}
        placeholder={strings.form.optional}
        limit={limit}
        multiline
      />
      {!longNotes && countCharacters(binding.value) >= limit && (
        <Button
          variant="soft"
          label={strings.form.longerNotes}
          onPress={() => openPaywall('longNotes')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  counter: { justifyContent: 'flex-end' },
});
