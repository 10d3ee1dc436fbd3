import { accessTo, currentStreak } from '@holdwell/core';
import type { ReactNode } from 'react';
import { useShownTreatment, useSnapshot, useToday } from '../../hooks/use-app';
import { strings } from '../../i18n';
import { Banner } from '../Banner';
import { DeliveryWarnings } from '../DeliveryWarnings';
import { FigureTile } from '../FigureTile';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { TreatmentSelector } from '../TreatmentSelector';
import { UndoDose } from '../UndoDose';
import { DoseCard } from './DoseCard';
import { HomeLinks } from './HomeLinks';
import { TimerPanel } from './TimerPanel';
import { WeekStrip } from './WeekStrip';

export function HomeScreen(): ReactNode {
  return (
    <Screen
      tab
      title={strings.home.title}
      subtitle={strings.dates.heading(useToday())}
      besideTitle={<UndoDose label={strings.home.undo} />}
    >
      <TreatmentSelector />
      <WeekStrip />
      <DoseCard />
      <TimerPanel />
      <DeliveryWarnings channel="timer" only="failed" />
      <Figures />
      <PausedTreatment />
      <HomeLinks />
    </Screen>
  );
}

function Figures(): ReactNode {
  const streak = useShownTreatment((treatment, { moment }) =>
    currentStreak(treatment, moment.today),
  );
  const totalDays = useShownTreatment((treatment) => treatment.totalDays);
  return (
    <Row>
      <FigureTile testID="streak" label={strings.home.streak} value={streak} />
      <FigureTile testID="total-days" label={strings.home.totalDays} value={totalDays} />
    </Row>
  );
}

function PausedTreatment(): ReactNode {
  const name = useSnapshot(
    (snapshot) => snapshot.treatments.find((each) => accessTo(snapshot, each) === 'readOnly')?.name,
  );
  return name !== undefined && <Banner kind="info" text={strings.home.paused(name)} />;
}
