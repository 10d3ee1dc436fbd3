import { anyReminderOn } from '@holdwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useShownTreatment, useSnapshot, useToday } from '../../hooks/use-app';
import { useNextReminder, useNotificationsOff } from '../../hooks/use-next-reminder';
import { strings } from '../../i18n';
import { useAppStore } from '../../store/app-store';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';

export function HomeLinks(): ReactNode {
  return (
    <ListCard>
      <ReminderLink />
      <ListRow
        icon="pulse-outline"
        title={strings.symptoms.log}
        onPress={() => router.navigate('/symptom/new')}
      />
      <AppointmentLink />
    </ListCard>
  );
}

function ReminderLink(): ReactNode {
  const next = useNextReminder(useShownTreatment(({ id }) => id));
  const off = useNotificationsOff();
  const anyOn = useSnapshot(anyReminderOn);
  const problem = useAppStore(({ delivery }) => delivery.reminders[0]);
  // A failed call matters even with every reminder off: it may have left one ringing.
  const warning =
    problem && (anyOn || problem === 'failed') ? strings.delivery.reminders[problem] : undefined;
  return (
    <ListRow
      icon={next && !warning ? 'notifications-outline' : 'notifications-off-outline'}
      title={next && !off ? strings.reminders.next : strings.reminders.title}
      details={off && warning ? [] : [next ?? strings.reminders.off]}
      warning={warning}
      onPress={() => router.navigate('/reminders')}
    />
  );
}

function AppointmentLink(): ReactNode {
  const today = useToday();
  const next = useSnapshot(({ nextAppointment }) => nextAppointment);
  const text = next
    ? {
        title: strings.home.nextAppointment,
        details: [strings.dates.relativeStamp(next.startsAt, today), next.place],
      }
    : { title: strings.appointment.add };
  return (
    <ListRow
      icon="medkit-outline"
      {...text}
      onPress={() => router.navigate(`/appointment/${next?.id ?? 'new'}`)}
    />
  );
}
