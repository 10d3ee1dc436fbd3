import { WEEKDAYS, type Reminder, type ReminderEdit } from '@holdwell/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { openPaywall } from '../../hooks/navigation';
import { useAllows, useRuntime } from '../../hooks/use-app';
import { useNotificationsOff } from '../../hooks/use-next-reminder';
import { strings } from '../../i18n';
import { editReminder } from '../../services/reminders';
import { attempt } from '../../store/notice-store';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../form/Chip';
import { DateTimeField } from '../form/DateTimeField';
import { Field } from '../form/Field';
import { SwitchRow } from '../form/SwitchRow';
import { ListRow } from '../ListRow';
import { Row } from '../Row';

interface Props {
  treatmentId: string;
  reminder: Reminder;
  /** Null for a treatment's only reminder. */
  position: number | null;
}

/** Every change is saved at once. */
export function ReminderCard({ treatmentId, reminder, position }: Props): ReactNode {
  const { id, enabled, weekdays } = reminder;
  const text = strings.reminders;
  const app = useRuntime();
  const allowsWeekdays = useAllows('weekdayReminders');
  const inactive = useNotificationsOff() && enabled;
  const [unsavedTime, setUnsavedTime] = useState<string>();
  const save = (edit: ReminderEdit): Promise<void> =>
    attempt(() => editReminder(app, treatmentId, edit));

  async function changeTime(time: string): Promise<void> {
    setUnsavedTime(time);
    if (time === '') return;
    await save({ id, type: 'time', time });
    setUnsavedTime((latest) => (latest === time ? undefined : latest));
  }

  const soleName = weekdays.length === WEEKDAYS.length ? text.daily : text.single;
  return (
    <Card>
      <SwitchRow
        label={position === null ? soleName : text.numbered(position)}
        caption={inactive ? text.inactive : text.skipsLogged}
        captionTone={inactive ? 'caution' : 'secondary'}
        value={enabled}
        onChange={(value) => save({ id, type: 'enable', enabled: value })}
      />
      <DateTimeField
        mode="time"
        label={strings.common.time}
        value={unsavedTime ?? reminder.time}
        error={unsavedTime === '' ? strings.refusals.badTime : undefined}
        onChange={changeTime}
      />
      {allowsWeekdays ? (
        <Field label={text.weekdays} error={weekdays.length === 0 ? text.noWeekdays : undefined}>
          <Row role="group" aria-label={text.weekdays}>
            {WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={strings.weekdays.medium[weekday]}
                spokenLabel={strings.weekdays.long[weekday]}
                selected={weekdays.includes(weekday)}
                onPress={() =>
                  save({ id, type: 'weekday', weekday, selected: !weekdays.includes(weekday) })
                }
              />
            ))}
          </Row>
        </Field>
      ) : (
        <View style={styles.lockedRow}>
          <ListRow
            locked
            icon="calendar-outline"
            title={text.chooseWeekdays}
            onPress={() => openPaywall('weekdayReminders')}
          />
        </View>
      )}
      {position !== null && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={text.remove}
          onPress={() => save({ id, type: 'remove' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lockedRow: { marginVertical: -space.sm },
});
