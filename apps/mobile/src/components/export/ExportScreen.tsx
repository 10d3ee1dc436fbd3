import { monthOf, rangeOfMonth } from '@holdwell/core';
import { useState, type ReactNode } from 'react';
import { useRuntime, useSnapshot, useToday } from '../../hooks/use-app';
import { useForm } from '../../hooks/use-form';
import { strings } from '../../i18n';
import { exportCsv } from '../../services/export';
import { clearNotice, showNotice } from '../../store/notice-store';
import { Card } from '../Card';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { Submit } from '../form/FormScreen';
import { PremiumOnly } from '../paywall/PremiumOnly';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { TreatmentChoice } from '../treatment/TreatmentChoice';

const DATE_CHOICES = ['allDates', 'someDates'] as const;

interface ExportDraft {
  dates: (typeof DATE_CHOICES)[number];
  from: string;
  to: string;
  treatmentId: string | null;
}

export function ExportScreen(): ReactNode {
  return (
    <PremiumOnly feature="export">
      <ExportForm />
    </PremiumOnly>
  );
}

function ExportForm(): ReactNode {
  const app = useRuntime();
  const today = useToday();
  const treatments = useSnapshot((snapshot) => snapshot.treatments);
  const form = useForm<ExportDraft>({
    dates: 'allDates',
    from: rangeOfMonth(monthOf(today)).from,
    to: today,
    treatmentId: null,
  });
  const [progress, setProgress] = useState(0);
  const text = strings.export;
  const hasRange = form.draft.dates === 'someDates';

  async function run(): Promise<void> {
    const { from, to, treatmentId } = form.draft;
    clearNotice();
    setProgress(0);
    const rows = await exportCsv(
      app,
      { range: hasRange ? { from, to } : null, treatmentId },
      setProgress,
    );
    showNotice(rows > 0 ? text.finished(rows) : text.nothing);
  }

  return (
    <Screen
      title={text.title}
      subtitle={text.subtitle}
      footer={
        <>
          {form.busy && <ProgressBar label={text.progress} fraction={progress} />}
          <Submit form={form} label={text.run} onPress={() => form.submit(run)} />
        </>
      }
    >
      <Card>
        <ChoiceField
          {...form.field('dates')}
          label={text.dates}
          options={DATE_CHOICES}
          labelOf={(choice) => text[choice]}
        />
        {hasRange && <DateTimeField {...form.field('from')} mode="date" label={text.from} />}
        {hasRange && <DateTimeField {...form.field('to')} mode="date" label={text.to} />}
      </Card>
      <Card>
        <TreatmentChoice
          {...form.field('treatmentId')}
          treatments={treatments}
          nullLabel={text.allTreatments}
        />
        <Text variant="caption" tone="secondary">
          {text.shared}
        </Text>
      </Card>
    </Screen>
  );
}
