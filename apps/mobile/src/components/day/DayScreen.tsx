import { isDay, timeOf, type Day, type Symptom } from '@holdwell/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { openDose } from '../../hooks/navigation';
import { useToday } from '../../hooks/use-app';
import { useLinkedTreatment, type LinkedTreatment } from '../../hooks/use-linked-treatment';
import { useLiveQuery } from '../../hooks/use-query';
import { strings } from '../../i18n';
import { loadDay, type DayRecords } from '../../services/history';
import { Banner } from '../Banner';
import { Group, ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { LoadFailure } from '../LoadFailure';
import { MissingScreen } from '../MissingScreen';
import { Screen } from '../Screen';
import { AccessNote } from '../treatment/AccessNote';

export function DayScreen(): ReactNode {
  const { date, ...params } = useLocalSearchParams<{ date: string; treatment?: string }>();
  const treatment = useLinkedTreatment(params.treatment);
  if (!isDay(date)) return <MissingScreen what="date" />;
  return treatment ? (
    <DayDetail date={date} treatment={treatment} />
  ) : (
    <MissingScreen what="record" />
  );
}

interface DayProps {
  date: Day;
  treatment: LinkedTreatment;
}
type SectionProps = DayProps & DayRecords & { isFuture: boolean };

function DayDetail({ date, treatment }: DayProps): ReactNode {
  const isFuture = date > useToday();
  const query = useLiveQuery(loadDay, treatment.id, date);
  const section = query.status === 'ready' && { date, treatment, isFuture, ...query.data };
  return (
    <Screen title={strings.dates.field(date)} subtitle={treatment.name}>
      <AccessNote access={treatment.access} />
      {isFuture && <Banner kind="info" text={strings.day.future} />}
      <LoadFailure query={query} />
      {section && (
        <>
          <DoseSection {...section} />
          <SymptomSection {...section} />
          <AppointmentSection {...section} />
        </>
      )}
    </Screen>
  );
}

function DoseSection({ date, treatment, isFuture, dose }: SectionProps): ReactNode {
  if (isFuture && !dose) return null;
  const open =
    treatment.access === 'writable' ? (): void => openDose(treatment.id, date) : undefined;
  return (
    <Group label={strings.day.dose}>
      <ListCard>
        {dose && (
          <ListRow
            icon="checkmark-circle"
            title={strings.day.takenAt(timeOf(dose.takenAt))}
            details={[dose.note]}
            onPress={open}
          />
        )}
        {!dose && open && <ListRow icon="add" title={strings.dose.addTitle} onPress={open} />}
        {!dose && !open && <ListRow icon="ellipse-outline" title={strings.day.nothing} />}
      </ListCard>
    </Group>
  );
}

function listSymptoms(symptoms: Symptom[]): string {
  const { rated, types, severities } = strings.symptoms;
  return symptoms.map(({ type, severity }) => rated(types[type], severities[severity])).join(', ');
}

function SymptomSection({ date, treatment, isFuture, entries }: SectionProps): ReactNode {
  const writable = treatment.access === 'writable';
  const canAdd = writable && !isFuture;
  if (!canAdd && entries.length === 0) return null;
  const open = (id: string): void =>
    router.navigate({ pathname: '/symptom/[id]', params: { id, date, treatment: treatment.id } });
  return (
    <Group label={strings.symptoms.list}>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon="pulse-outline"
            title={strings.symptoms.score(entry.conditionScore)}
            details={[strings.symptoms.scale, listSymptoms(entry.symptoms), entry.note]}
            onPress={writable || entry.treatmentId === null ? () => open(entry.id) : undefined}
          />
        ))}
        {canAdd && <ListRow icon="add" title={strings.symptoms.log} onPress={() => open('new')} />}
      </ListCard>
    </Group>
  );
}

function AppointmentSection({ date, appointments }: SectionProps): ReactNode {
  const open = (id: string): void =>
    router.navigate({ pathname: '/appointment/[id]', params: { id, date } });
  return (
    <Group label={strings.day.appointments}>
      <ListCard>
        {appointments.map(({ id, startsAt, place, note }) => (
          <ListRow
            key={id}
            icon="medkit-outline"
            title={timeOf(startsAt)}
            details={[place, note]}
            onPress={() => open(id)}
          />
        ))}
        <ListRow icon="add" title={strings.appointment.add} onPress={() => open('new')} />
      </ListCard>
    </Group>
  );
}
