import { activeTreatments, MOST_ACTIVE_TREATMENTS } from '@holdwell/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { goBack, openPaywall } from '../../hooks/navigation';
import { useAllows, useRuntime, useSnapshot } from '../../hooks/use-app';
import { useForm } from '../../hooks/use-form';
import { useLinkedTreatment, type LinkedTreatment } from '../../hooks/use-linked-treatment';
import { strings } from '../../i18n';
import { ONBOARDING_DEFAULTS } from '../../services/onboarding';
import {
  addTreatment,
  archiveTreatment,
  bringBackTreatment,
  editTreatment,
  type NewTreatment,
} from '../../services/treatments';
import { ask } from '../../store/dialog-store';
import { attempt } from '../../store/notice-store';
import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { FormScreen } from '../form/FormScreen';
import { ListRow } from '../ListRow';
import { MissingScreen } from '../MissingScreen';
import { PremiumOnly } from '../paywall/PremiumOnly';
import { Screen } from '../Screen';
import { AccessNote } from './AccessNote';
import { FirstReminderCard, TreatmentFields } from './TreatmentFields';

export function TreatmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const treatment = useLinkedTreatment(id);
  if (id === 'new') {
    return (
      <PremiumOnly feature="secondTreatment">
        <AddTreatment />
      </PremiumOnly>
    );
  }
  if (!treatment) return <MissingScreen what="record" />;
  if (treatment.access === 'writable') return <EditTreatment {...treatment} />;
  return (
    <Screen title={treatment.name} subtitle={strings.treatment.kinds[treatment.kind]}>
      <AccessNote access={treatment.access} />
      <TreatmentActions {...treatment} />
    </Screen>
  );
}

function AddTreatment(): ReactNode {
  const app = useRuntime();
  const form = useForm<NewTreatment>({ ...ONBOARDING_DEFAULTS, name: '' });
  const [openedFull] = useState(
    () => activeTreatments(app.stored()).length >= MOST_ACTIVE_TREATMENTS,
  );
  if (openedFull) {
    return (
      <Screen title={strings.treatment.add}>
        <EmptyState icon="leaf-outline" title={strings.refusals.tooManyTreatments}>
          <Button label={strings.common.close} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={strings.treatment.add}
      form={form}
      onSave={() => addTreatment(app, form.draft)}
    >
      <Card>
        <TreatmentFields form={form} />
      </Card>
      <FirstReminderCard form={form} />
    </FormScreen>
  );
}

function EditTreatment(treatment: LinkedTreatment): ReactNode {
  const app = useRuntime();
  const form = useForm({ name: treatment.name, kind: treatment.kind });
  return (
    <FormScreen
      title={strings.common.treatment}
      form={form}
      onSave={() => editTreatment(app, treatment.id, form.draft)}
    >
      <Card>
        <TreatmentFields form={form} />
      </Card>
      <TreatmentActions {...treatment} />
    </FormScreen>
  );
}

function TreatmentActions({ id, access }: LinkedTreatment): ReactNode {
  const app = useRuntime();
  const allowsSecond = useAllows('secondTreatment');
  const isLast = useSnapshot((snapshot) => activeTreatments(snapshot).length === 1);
  const text = strings.treatment;

  const archive = (): void =>
    ask({
      title: text.archiveTitle,
      body: text.archiveBody,
      choices: [{ label: text.archive, onChoose: () => attempt(() => archiveTreatment(app, id)) }],
      cancelLabel: strings.common.keep,
    });

  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={text.history}
        onPress={() => router.navigate(`/history/${id}`)}
      />
      {access === 'archived' ? (
        <ListRow
          icon="refresh-outline"
          title={text.bringBack}
          locked={!allowsSecond}
          onPress={() =>
            allowsSecond
              ? attempt(() => bringBackTreatment(app, id))
              : openPaywall('secondTreatment')
          }
        />
      ) : (
        <ListRow
          icon="archive-outline"
          title={text.archive}
          {...(isLast ? { details: [strings.refusals.lastTreatment] } : { onPress: archive })}
        />
      )}
    </ListCard>
  );
}
