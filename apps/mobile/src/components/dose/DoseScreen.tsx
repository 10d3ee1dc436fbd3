import {
  isDay,
  likelyDoseTime,
  requireTreatment,
  timeOf,
  type Day,
  type DoseLog,
} from '@holdwell/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goHome } from '../../hooks/navigation';
import { useRuntime, useToday } from '../../hooks/use-app';
import { useForm } from '../../hooks/use-form';
import { useLinkedTreatment, type LinkedTreatment } from '../../hooks/use-linked-treatment';
import { useQueryOnce } from '../../hooks/use-query';
import { strings } from '../../i18n';
import { deleteDose, saveDose } from '../../services/doses';
import { loadDay } from '../../services/history';
import { showNotice } from '../../store/notice-store';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { NoteField } from '../form/TextField';
import { LoadFailure } from '../LoadFailure';
import { MissingScreen } from '../MissingScreen';
import { Screen } from '../Screen';
import { Text } from '../Text';

const LAST_MINUTE = '23:59';

interface Props {
  treatment: LinkedTreatment;
  date: Day;
}

/** Adds or edits the dose of `date`. With `moveFrom`, that day's dose moves to `date`. */
export function DoseScreen(): ReactNode {
  const params = useLocalSearchParams<{ date: string; treatment?: string; moveFrom?: string }>();
  const { date, moveFrom = date } = params;
  const treatment = useLinkedTreatment(params.treatment);
  if (!isDay(date) || !isDay(moveFrom)) return <MissingScreen what="date" />;
  if (!treatment) return <MissingScreen what="record" />;
  if (treatment.access !== 'writable') {
    return (
      <Redirect href={{ pathname: '/day/[date]', params: { date, treatment: treatment.id } }} />
    );
  }
  return (
    <LoadedDose key={date + treatment.id} treatment={treatment} date={date} storedOn={moveFrom} />
  );
}

function LoadedDose({ storedOn, ...props }: Props & { storedOn: Day }): ReactNode {
  const today = useToday();
  const query = useQueryOnce(loadDay, props.treatment.id, storedOn);
  if (query.status === 'ready' && (query.data.dose || props.date <= today)) {
    return <DoseForm {...props} dose={query.data.dose} />;
  }
  return (
    <Screen title={strings.day.dose} subtitle={strings.dates.full(props.date)}>
      <LoadFailure query={query} />
      {query.status === 'ready' && (
        <EmptyState
          icon="calendar-outline"
          title={strings.dose.refusedTitle}
          body={strings.refusals.futureDate}
        >
          <Button label={strings.common.goHome} onPress={goHome} />
        </EmptyState>
      )}
    </Screen>
  );
}

function DoseForm({ treatment, date, dose }: Props & { dose: DoseLog | null }): ReactNode {
  const app = useRuntime();
  const snapshot = app.stored();
  let opening = {
    title: strings.dose.addTitle,
    time: likelyDoseTime(requireTreatment(snapshot, treatment.id), date, snapshot.moment),
  };
  if (dose?.date === date) opening = { title: strings.dose.editTitle, time: timeOf(dose.takenAt) };
  else if (dose) opening = { title: strings.home.countForYesterday, time: LAST_MINUTE };
  const form = useForm({ time: opening.time, note: dose?.note ?? '' });

  const removal = dose && {
    label: strings.dose.delete,
    question: strings.dose.deleteTitle,
    async run(): Promise<void> {
      await deleteDose(app, dose.id);
      showNotice(strings.dose.removed(dose));
    },
  };

  return (
    <FormScreen
      title={opening.title}
      subtitle={strings.dates.full(date)}
      form={form}
      removal={removal}
      onSave={() => saveDose(app, { id: dose?.id, treatmentId: treatment.id, date, ...form.draft })}
    >
      <Card>
        <Text variant="cardTitle">{treatment.name}</Text>
        <DateTimeField {...form.field('time')} mode="time" label={strings.dose.time} />
        <NoteField {...form.field('note')} />
      </Card>
    </FormScreen>
  );
}
