import { CONDITION_SCORES, isDay, writableTreatments, type ConditionScore } from '@holdwell/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime, useSnapshot, useToday } from '../../hooks/use-app';
import { useForm } from '../../hooks/use-form';
import { useLinkedTreatment } from '../../hooks/use-linked-treatment';
import { strings } from '../../i18n';
import {
  deleteSymptomEntry,
  loadSymptomEntry,
  saveSymptomEntry,
  type SymptomDraft,
} from '../../services/symptoms';
import { showNotice } from '../../store/notice-store';
import { Card } from '../Card';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { StoredRecord } from '../form/StoredRecord';
import { NoteField } from '../form/TextField';
import { MissingScreen } from '../MissingScreen';
import { Row } from '../Row';
import { Text } from '../Text';
import { TreatmentChoice } from '../treatment/TreatmentChoice';
import { SymptomChips } from './SymptomChips';

export function SymptomScreen(): ReactNode {
  const today = useToday();
  const {
    id,
    date = today,
    ...params
  } = useLocalSearchParams<{ id: string; date?: string; treatment?: string }>();
  const treatment = useLinkedTreatment(params.treatment);
  if (id !== 'new') {
    return (
      <StoredRecord key={id} title={strings.symptoms.editTitle} id={id} load={loadSymptomEntry}>
        {(entry) => <SymptomForm {...entry} />}
      </StoredRecord>
    );
  }
  if (!isDay(date)) return <MissingScreen what="date" />;
  if (!treatment) return <MissingScreen what="record" />;
  return (
    <SymptomForm
      treatmentId={treatment.id}
      date={date}
      conditionScore={null}
      symptoms={[]}
      note=""
    />
  );
}

function SymptomForm(opening: SymptomDraft): ReactNode {
  const app = useRuntime();
  const form = useForm(opening);
  const treatments = useSnapshot(writableTreatments);
  const { id } = opening;
  const text = strings.symptoms;

  async function save(): Promise<void> {
    await saveSymptomEntry(app, form.draft);
    showNotice(text.saved);
  }

  return (
    <FormScreen
      title={id ? text.editTitle : text.log}
      form={form}
      onSave={save}
      removal={
        id
          ? {
              label: text.delete,
              question: text.deleteTitle,
              run: () => deleteSymptomEntry(app, id),
            }
          : null
      }
    >
      <Card>
        <ChoiceField<ConditionScore>
          {...form.field('conditionScore')}
          label={text.condition}
          options={CONDITION_SCORES}
          labelOf={String}
          spokenLabelOf={(score) => text.scores[score]}
        >
          <Row spread>
            {[text.worst, text.best].map((end) => (
              <Text key={end} variant="caption" tone="secondary">
                {end}
              </Text>
            ))}
          </Row>
        </ChoiceField>
        <DateTimeField {...form.field('date')} mode="date" label={strings.common.date} />
        {treatments.length > 1 && (
          <TreatmentChoice
            {...form.field('treatmentId')}
            treatments={treatments}
            nullLabel={text.noTreatment}
          />
        )}
      </Card>
      <Card>
        <SymptomChips {...form.field('symptoms')} />
      </Card>
      <Card>
        <NoteField {...form.field('note')} />
      </Card>
    </FormScreen>
  );
}
