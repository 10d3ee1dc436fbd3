import { addDays, dayOf, isDay, PLACE_LIMIT, timeOf } from '@holdwell/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime, useToday } from '../../hooks/use-app';
import { useForm } from '../../hooks/use-form';
import { strings } from '../../i18n';
import {
  deleteAppointment,
  loadAppointment,
  saveAppointment,
  type AppointmentDraft,
} from '../../services/appointments';
import { showNotice } from '../../store/notice-store';
import { Card } from '../Card';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { StoredRecord } from '../form/StoredRecord';
import { NoteField, TextField } from '../form/TextField';
import { MissingScreen } from '../MissingScreen';

const USUAL_TIME = '10:00';

export function AppointmentScreen(): ReactNode {
  const tomorrow = addDays(useToday(), 1);
  const { id, date = tomorrow } = useLocalSearchParams<{ id: string; date?: string }>();
  if (id !== 'new') {
    return (
      <StoredRecord key={id} title={strings.appointment.editTitle} id={id} load={loadAppointment}>
        {({ startsAt, ...stored }) => (
          <AppointmentForm {...stored} date={dayOf(startsAt)} time={timeOf(startsAt)} />
        )}
      </StoredRecord>
    );
  }
  return isDay(date) ? (
    <AppointmentForm date={date} time={USUAL_TIME} place="" note="" />
  ) : (
    <MissingScreen what="date" />
  );
}

function AppointmentForm(opening: AppointmentDraft): ReactNode {
  const app = useRuntime();
  const form = useForm(opening);
  const { id } = opening;
  const text = strings.appointment;
  return (
    <FormScreen
      title={id ? text.editTitle : text.add}
      form={form}
      onSave={() => saveAppointment(app, form.draft).then(() => showNotice(text.saved))}
      removal={
        id
          ? {
              label: text.delete,
              question: text.deleteTitle,
              run: () => deleteAppointment(app, id),
            }
          : null
      }
    >
      <Card>
        <DateTimeField {...form.field('date')} mode="date" label={strings.common.date} />
        <DateTimeField {...form.field('time')} mode="time" label={strings.common.time} />
        <TextField
          {...form.field('place')}
          label={text.place}
          placeholder={strings.form.optional}
          limit={PLACE_LIMIT}
        />
        <NoteField {...form.field('note')} />
      </Card>
    </FormScreen>
  );
}
