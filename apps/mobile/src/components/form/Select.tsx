import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, radius, space } from '../../constants/layout';
import { useTheme } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useInputStyles } from './Field';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const theme = useTheme();
  const { box, text } = useInputStyles();
  const [open, setOpen] = useState(false);
  const picker = (
    <Picker
      aria-label={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={theme.secondary}
      itemStyle={{ color: theme.text }}
      style={[text, styles.picker, { backgroundColor: theme.card }]}
    >
      {options.map((option) => (
        <Picker.Item key={option} value={option} label={labelOf(option)} />
      ))}
    </Picker>
  );
  if (Platform.OS !== 'ios') return <View style={box}>{picker}</View>;

  // On iOS the picker is a tall wheel, so it opens on demand.
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable label={`${label}, ${labelOf(value)}`} onPress={() => setOpen(true)} style={box}>
        <Text style={text}>{labelOf(value)}</Text>
      </Touchable>
      {open && (
        <Dialog title={label} onClose={close}>
          {picker}
          <Button label={strings.common.close} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: CONTROL_HEIGHT - 2,
    marginRight: space.sm,
    borderWidth: 0,
    borderRadius: radius.control,
  },
});
