import {
  accessTo,
  activeTreatments,
  MOST_REMINDERS,
  remindersInForce,
  type Reminder,
} from '@holdwell/core';
import type { ReactNode } from 'react';
import { useAllows, useRuntime, useSnapshot } from '../../hooks/use-app';
import { useNextReminder, useNotificationsOff } from '../../hooks/use-next-reminder';
import { useSingleFlight } from '../../hooks/use-single-flight';
import { strings } from '../../i18n';
import { addReminder, sendTestReminder } from '../../services/reminders';
import { attempt, showNotice } from '../../store/notice-store';
import { Button } from '../Button';
import { Card, Group } from '../Card';
import { DeliveryWarnings } from '../DeliveryWarnings';
import { Screen } from '../Screen';
import { LiveText, Text } from '../Text';
import { AccessNote } from '../treatment/AccessNote';
import { ReminderCard } from './ReminderCard';

export function RemindersScreen(): ReactNode {
  const app = useRuntime();
  const treatments = useSnapshot((snapshot) =>
    activeTreatments(snapshot).map((treatment) => ({
      id: treatment.id,
      name: treatment.name,
      access: accessTo(snapshot, treatment),
      reminders: remindersInForce(treatment.reminders, snapshot.settings),
    })),
  );

  async function sendTest(): Promise<void> {
    showNotice(
      (await sendTestReminder(app)) ? strings.reminders.testSent : strings.reminders.testBlocked,
    );
  }

  return (
    <Screen title={strings.reminders.title}>
      <DeliveryWarnings channel="reminders" />
      {treatments.map(({ id, name, access, reminders }) => (
        <Group key={id} label={name}>
          {access === 'writable' ? (
            <TreatmentReminders treatmentId={id} reminders={reminders} />
          ) : (
            <AccessNote access={access} />
          )}
        </Group>
      ))}
      <Button variant="outline" label={strings.reminders.test} onPress={() => attempt(sendTest)} />
    </Screen>
  );
}

function TreatmentReminders({
  treatmentId,
  reminders,
}: {
  treatmentId: string;
  reminders: Reminder[];
}): ReactNode {
  const app = useRuntime();
  const next = useNextReminder(treatmentId);
  const notificationsOff = useNotificationsOff();
  const canAdd = useAllows('weekdayReminders') && reminders.length < MOST_REMINDERS;
  const add = useSingleFlight(() => attempt(() => addReminder(app, treatmentId)));
  return (
    <>
      {!notificationsOff && (
        <Card soft style={{ gap: 0 }}>
          <Text variant="caption" tone="secondary">
            {strings.reminders.next}
          </Text>
          <LiveText variant="label">{next ?? strings.reminders.off}</LiveText>
        </Card>
      )}
      {reminders.map((reminder, index) => (
        <ReminderCard
          // On the free tier another stored reminder can take this card over while it is being edited.
          key={reminders.length > 1 ? reminder.id : 'only'}
          treatmentId={treatmentId}
          reminder={reminder}
          position={reminders.length > 1 ? index + 1 : null}
        />
      ))}
      {canAdd && <Button variant="plain" icon="add" label={strings.reminders.add} onPress={add} />}
    </>
  );
}
