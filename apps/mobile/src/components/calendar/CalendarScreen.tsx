import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useShownTreatment } from '../../hooks/use-app';
import { useLinkedTreatment } from '../../hooks/use-linked-treatment';
import { strings } from '../../i18n';
import { MissingScreen } from '../MissingScreen';
import { Screen } from '../Screen';
import { AccessNote } from '../treatment/AccessNote';
import { TreatmentSelector } from '../TreatmentSelector';
import { MonthCalendar } from './MonthCalendar';

export function CalendarScreen(): ReactNode {
  return (
    <Screen tab title={strings.tabs.calendar}>
      <TreatmentSelector />
      <MonthCalendar treatmentId={useShownTreatment(({ id }) => id)} />
    </Screen>
  );
}

/** The calendar of any treatment, archived and read-only ones too. */
export function HistoryScreen(): ReactNode {
  const treatment = useLinkedTreatment(useLocalSearchParams<{ id: string }>().id);
  if (!treatment) return <MissingScreen what="record" />;
  return (
    <Screen title={strings.calendar.history} subtitle={treatment.name}>
      <AccessNote access={treatment.access} />
      <MonthCalendar treatmentId={treatment.id} />
    </Screen>
  );
}
