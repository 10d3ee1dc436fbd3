import { cleanTreatmentName } from '@holdwell/core';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useRuntime } from '../../hooks/use-app';
import { useForm } from '../../hooks/use-form';
import { strings } from '../../i18n';
import { finishOnboarding, ONBOARDING_DEFAULTS } from '../../services/onboarding';
import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { Disclaimer } from '../Disclaimer';
import { Submit } from '../form/FormScreen';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { Screen, type ScreenProps } from '../Screen';
import { DefaultTimerField } from '../timer/DefaultTimerField';
import { FirstReminderCard, TreatmentFields } from '../treatment/TreatmentFields';

const STEPS = 3;

export function OnboardingScreen(): ReactNode {
  const app = useRuntime();
  const form = useForm(ONBOARDING_DEFAULTS);
  const [step, setStep] = useState(1);
  const text = strings.onboarding;

  const progress = <ProgressBar label={text.step(step, STEPS)} fraction={step / STEPS} />;
  const laterStep: Partial<ScreenProps> = {
    aboveTitle: progress,
    subtitle: text.step(step, STEPS),
    onBack: () => setStep(step - 1),
  };

  if (step === 1) {
    return (
      <Screen
        key={step}
        title={text.welcome}
        subtitle={text.promise}
        onBack={null}
        aboveTitle={
          <>
            {progress}
            <Image
              aria-hidden
              accessibilityIgnoresInvertColors
              source={require('../../../assets/mark.png')}
              style={styles.mark}
            />
          </>
        }
        footer={<Button label={text.accept} onPress={() => setStep(2)} />}
      >
        <Disclaimer />
      </Screen>
    );
  }

  if (step === 2) {
    const next = (): Promise<void> =>
      form.submit(async () => {
        cleanTreatmentName(form.draft.name, []);
        setStep(3);
      });
    return (
      <Screen
        key={step}
        {...laterStep}
        title={text.treatmentTitle}
        footer={<Submit form={form} label={text.next} onPress={next} />}
      >
        <Card>
          <TreatmentFields form={form} />
          <DefaultTimerField {...form.field('defaultTimerSec')} />
        </Card>
      </Screen>
    );
  }

  const finish = (askPermission: boolean): Promise<void> =>
    form.submit(() => finishOnboarding(app, form.draft, askPermission));
  return (
    <Screen
      key={step}
      {...laterStep}
      title={text.reminderTitle}
      footer={<Submit form={form} label={text.allow} onPress={() => finish(true)} />}
    >
      <FirstReminderCard form={form} />
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={text.permissionTitle}
          details={[text.permissionWhy]}
        />
      </ListCard>
      <Button variant="plain" label={strings.common.notNow} onPress={() => finish(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { width: 72, height: 72, marginTop: 24 } });
